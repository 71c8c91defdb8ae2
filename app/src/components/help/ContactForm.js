import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { LANGUAGE_NAMES } from "../../../../core/languages.js";
import { supportMessageSchema } from "../../../../core/validation.js";
import { sendSupportMessage } from "../../api/help";
import { useAction } from "../../hooks/useAction";
import { useOnline } from "../../state/connectionStore";
import { useUser } from "../../state/sessionStore";
import { newId } from "../../utils/newId";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorBanner } from "../ErrorBanner";
import { FormField } from "../FormField";
import { LeaveGuard } from "../LeaveGuard";

const resolver = zodResolver(z.object({ message: supportMessageSchema }));

/** A message to whoever runs the server, tagged with the user's language. */
export function ContactForm() {
  const { t, i18n } = useTranslation();
  const { email } = useUser();
  const online = useOnline();
  const { run, busy, error } = useAction();
  const [wasSent, setWasSent] = useState(false);
  // A message keeps its id from try to try, in case only the reply was lost.
  const [lastTry, setLastTry] = useState(null);
  const { control, handleSubmit, reset, formState } = useForm({ resolver, defaultValues: { message: "" } });

  const send = handleSubmit(({ message }) =>
    run(async () => {
      const id = lastTry?.message === message ? lastTry.id : newId();
      setLastTry({ id, message });
      await sendSupportMessage({ id, message, language: i18n.language });
      setLastTry(null);
      reset();
      setWasSent(true);
    }),
  );

  return (
    <Card title={t("help.contact.title")}>
      <FormField
        control={control}
        name="message"
        multiline
        label={t("help.contact.message")}
        hint={t("help.contact.hint", { email, language: LANGUAGE_NAMES[i18n.language] })}
      />
      <ErrorBanner error={error} />
      {wasSent && !formState.isDirty && <Banner tone="success" text={t("help.contact.sent")} />}
      <Button icon="send-outline" label={t("help.contact.send")} busy={busy} disabled={!online} onPress={send} />
      <LeaveGuard active={formState.isDirty} />
    </Card>
  );
}
