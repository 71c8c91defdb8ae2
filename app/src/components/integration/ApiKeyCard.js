import { useState } from "react";
import { useTranslation } from "react-i18next";
import { serverUrl } from "../../api/client";
import { generateKey, revokeKey } from "../../api/integration";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../state/connectionStore";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { ConfirmModal } from "../ConfirmModal";
import { ErrorBanner } from "../ErrorBanner";
import { ListRow } from "../ListRow";
import { Text } from "../Text";
import { ReplaceKeyBanner } from "./ReplaceKeyBanner";
import { Secret } from "./Secret";

/** Whether an inventory system can read the tallies. A key in use is replaced or revoked only after a question. */
export function ApiKeyCard({ integration: { hasKey, keyCreatedAt, keyKnownTo }, reload }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { run, busy, error } = useAction();
  const [newKey, setNewKey] = useState(null);
  const [asked, setAsked] = useState(null);
  const [createdAtBefore, setCreatedAtBefore] = useState(null);
  const hasWorkedUnheard = error?.status === 0 && keyCreatedAt !== createdAtBefore;

  function change(step) {
    setAsked(null);
    setCreatedAtBefore(keyCreatedAt);
    run(async () => {
      // If only the reply is lost, the key on screen has stopped working all the same.
      const changing = step === "generate" ? generateKey() : revokeKey();
      setNewKey(null);
      await changing.then(setNewKey).finally(reload);
    });
  }

  const button = { kind: "secondary", disabled: !online || busy };
  return (
    <Card title={t("integration.key.title")}>
      <Text variant="caption" selectable>
        {t("integration.key.purpose", { url: serverUrl("/api/v1/measurements") })}
      </Text>
      <ListRow
        icon="key-outline"
        tone={hasKey ? "success" : "neutral"}
        title={t(hasKey ? "integration.key.exists" : "integration.key.none")}
        detail={hasKey && format.dateTime(keyCreatedAt)}
      />
      <ReplaceKeyBanner keyKnownTo={keyKnownTo} />
      {newKey && <Secret title={t("integration.key.once")} value={newKey} testID="api-key" />}
      {hasWorkedUnheard && hasKey && <Banner tone="warning" text={t("integration.key.unseen")} />}
      <ErrorBanner error={hasWorkedUnheard ? null : error} />
      {hasKey ? (
        <>
          <Button {...button} label={t("integration.key.generate")} onPress={() => setAsked("generate")} />
          <Button {...button} kind="danger" label={t("integration.key.revoke")} onPress={() => setAsked("revoke")} />
        </>
      ) : (
        <Button {...button} kind="primary" label={t("integration.key.generate")} onPress={() => change("generate")} />
      )}
      {asked && (
        <ConfirmModal
          visible
          danger
          title={t(`integration.key.${asked}Question`)}
          text={t("integration.key.consequence")}
          confirmLabel={t(`integration.key.${asked}`)}
          onConfirm={() => change(asked)}
          onCancel={() => setAsked(null)}
        />
      )}
    </Card>
  );
}
