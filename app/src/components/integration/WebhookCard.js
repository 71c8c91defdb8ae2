import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { webhookUrlSchema } from "../../../../core/validation.js";
import { removeWebhook, setWebhook } from "../../api/integration";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../state/connectionStore";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorBanner } from "../ErrorBanner";
import { FormField } from "../FormField";
import { Text } from "../Text";
import { Secret } from "./Secret";

const resolver = zodResolver(z.object({ url: webhookUrlSchema }));

function LastResult({ webhook: { lastResult, pending }, reload }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ok, at, problem, httpStatus } = lastResult ?? {};
  const outcome = lastResult ? (ok ? "delivered" : problem) : "none";
  const details = [at && format.dateTime(at), pending > 0 && t("integration.webhook.pending", { count: pending })];
  return (
    <Banner
      tone={{ none: "info", delivered: "success" }[outcome] ?? "warning"}
      title={t(`integration.webhook.results.${outcome}`, { status: httpStatus })}
      text={details.filter(Boolean).join(" · ")}
      actionLabel={t("integration.webhook.refresh")}
      onAction={reload}
    />
  );
}

/** The address that is told of each change, and how the last call to it went. */
export function WebhookCard({ webhook, reload }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy, error } = useAction();
  const [secret, setSecret] = useState(null);
  const { control, handleSubmit, reset, formState } = useForm({ resolver, defaultValues: { url: webhook?.url ?? "" } });

  const change = (url) =>
    run(async () => {
      setSecret(await (url ? setWebhook(url) : removeWebhook()));
      reset({ url });
      await reload();
    });
  const save = handleSubmit(({ url }) => change(url));
  // Saving the same address again is how the server is told to retry.
  const sendNow = () => run(() => setWebhook(webhook.url).then(reload));

  return (
    <Card title={t("integration.webhook.title")}>
      <Text variant="caption">{t("integration.webhook.purpose")}</Text>
      <FormField
        control={control}
        name="url"
        label={t("integration.webhook.address")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <ErrorBanner error={error} />
      <Button label={t("common.save")} busy={busy} disabled={!online || !formState.isDirty} onPress={save} />
      {secret && <Secret title={t("integration.webhook.once")} value={secret} testID="webhook-secret" />}
      {webhook && (
        <>
          <LastResult webhook={webhook} reload={reload} />
          {webhook.pending > 0 && (
            <Button
              kind="secondary"
              label={t("integration.webhook.sendNow")}
              disabled={!online || busy}
              onPress={sendNow}
            />
          )}
          <Button
            kind="danger"
            label={t("integration.webhook.remove")}
            disabled={!online || busy}
            onPress={() => change("")}
          />
        </>
      )}
    </Card>
  );
}
