import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { serverAddress } from "../../api/client";
import { shareText } from "../../device/shareText";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useAccount } from "../../state/sessionStore";
import { space } from "../../theme";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorBanner } from "../ErrorBanner";
import { Text } from "../Text";

/** An open invite, with its code large enough to read out across a yard. */
export function InviteCard({ invite, disabled, onRevoke }) {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const { run, error } = useAction();
  const [copied, setCopied] = useState(false);
  const code = `${invite.code.slice(0, 4)} ${invite.code.slice(4)}`;
  const date = format.date(invite.expiresAt);

  const message = t("team.inviteMessage", { account: account?.name, code, date, address: serverAddress() });
  const share = () => run(async () => setCopied(await shareText(message)));

  return (
    <Card>
      <View>
        <Text variant="label">{t("signIn.fields.code")}</Text>
        <Text variant="hero" selectable testID="invite-code" style={styles.code}>
          {code}
        </Text>
        <Text variant="caption">{t("team.validUntil", { date })}</Text>
      </View>
      {copied && <Banner tone="success" text={t("team.copied")} />}
      <ErrorBanner error={error} />
      <View style={styles.buttons}>
        <Button kind="secondary" icon="share-outline" label={t("team.share")} onPress={share} style={styles.button} />
        <Button kind="danger" label={t("team.revoke")} disabled={disabled} onPress={onRevoke} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
