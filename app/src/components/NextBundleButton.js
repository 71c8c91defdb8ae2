import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { continueAt } from "../navigation/shortcuts";
import { Button } from "./Button";

/** Leads straight to the camera, so that a row of bundles never passes through Home. */
export function NextBundleButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCamera = () => continueAt(navigation, "Camera");
  return <Button size="large" icon="camera" label={t("common.nextBundle")} onPress={openCamera} {...props} />;
}
