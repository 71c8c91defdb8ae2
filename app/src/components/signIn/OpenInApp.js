import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { appInviteLink } from "../../utils/inviteLink";
import { Button } from "../Button";

/** In a browser, hands an invite {server, code} on to the app, for a phone that has it. */
export function OpenInApp({ invite }) {
  const { t } = useTranslation();
  if (Platform.OS !== "web") return null;
  const open = () => Linking.openURL(appInviteLink(invite), "_self");
  return <Button kind="plain" icon="open-outline" label={t("signIn.openInApp")} onPress={open} />;
}
