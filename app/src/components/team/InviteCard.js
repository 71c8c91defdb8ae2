import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { serverAddress } from "../../api/client";
import { shareText } from "../../device/shareText";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useAccount } from "../../state/sessionStore";
import { space } from "../../theme";
import { webInviteLink } from "../../utils/inviteLink";
import { isLoopback } from "../../utils/serverAddress";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorBanner } from "../ErrorBanner";
import { Text } from "../Text";
import { QrCode } from "./QrCode";
import { inTwoHalves, SpokenCode } from "./SpokenCode";

const QR_SIZE = 200;

/** An open invite. Only one card `showsQr`, since a camera cannot be told which of two to read. */
export function InviteCard({ invite, showsQr, disabled, onShowQr, onRevoke }) {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const { run, error } = useAction();
  const [copied, setCopied] = useState(false);
  const address = serverAddress();
  const link = webInviteLink({ server: address, code: invite.code });
  const date = format.date(invite.expiresAt);

  const message = t("team.inviteMessage", {
    account: account?.name,
    code: inTwoHalves(invite.code),
    date,
    address,
    link,
  });
  const share = () => run(async () => setCopied(await shareText(message)));

  return (
    <Card>
      <SpokenCode
        label={t("signIn.fields.code")}
        code={invite.code}
        caption={t("team.validUntil", { date })}
        testID="invite-code"
      />
      {showsQr ? (
        <View style={styles.qr}>
          <QrCode text={link} size={QR_SIZE} aria-label={t("team.scan")} testID="invite-qr" />
          <Text variant="caption" style={styles.centred}>
            {t(isLoopback(address) ? "team.localOnly" : "team.scan")}
          </Text>
        </View>
      ) : (
        <Button kind="plain" icon="qr-code-outline" label={t("team.showQr")} onPress={onShowQr} />
      )}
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
  qr: { alignItems: "center" },
  centred: { textAlign: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
