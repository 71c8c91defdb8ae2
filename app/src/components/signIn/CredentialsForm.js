import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { emailSchema, inviteCodeSchema, nameSchema, passwordSchema } from "../../../../core/validation.js";
import { createAccount, joinAccount, signIn, resetPassword } from "../../api/account";
import { useAction } from "../../hooks/useAction";
import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { FormField } from "../FormField";
import { PasswordField } from "../PasswordField";
import { Segmented } from "../Segmented";
import { Text } from "../Text";

const newUser = { displayName: nameSchema, email: emailSchema, password: passwordSchema };

const MODES = {
  signIn: { send: signIn, fields: { email: emailSchema, password: z.string() } },
  create: { send: createAccount, fields: { name: nameSchema, ...newUser } },
  join: { send: joinAccount, fields: { code: inviteCodeSchema, ...newUser } },
  reset: {
    send: resetPassword,
    fields: { email: emailSchema, code: inviteCodeSchema, password: passwordSchema },
    labels: { code: "resetCode", password: "newPassword" },
  },
};
const TABS = ["signIn", "create", "join"];

const INPUTS = {
  name: { autoComplete: "organization", autoCapitalize: "words" },
  code: { autoComplete: "off", autoCapitalize: "characters", autoCorrect: false },
  displayName: { autoComplete: "name", autoCapitalize: "words" },
  email: { autoComplete: "email", inputMode: "email", autoCapitalize: "none", autoCorrect: false },
};

const BLANK = { name: "", code: "", displayName: "", email: "", password: "" };

/** Sign in, create an account, join one or reset a password. What was typed stays when the mode changes. */
export function CredentialsForm({ inviteCode }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState(inviteCode ? "join" : "signIn");
  const { send, fields, labels } = MODES[mode];
  const { control, handleSubmit, setFocus, reset, getValues } = useForm({
    resolver: zodResolver(z.object(fields)),
    defaultValues: { ...BLANK, code: inviteCode ?? "" },
  });
  const { run, busy, error, clearError } = useAction();
  const submit = handleSubmit((values) => run(() => send(values)));
  const names = Object.keys(fields);
  const labelOf = (name) => t(`signIn.fields.${labels?.[name] ?? name}`);

  function changeMode(newMode) {
    setMode(newMode);
    // A password that was forgotten is no start for the new one.
    reset({ ...getValues(), ...(newMode === "reset" && { code: "", password: "" }) });
    clearError();
  }

  return (
    <>
      <Segmented
        options={TABS.map((value) => ({ value, label: t(`signIn.${value}.tab`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode !== "signIn" && <Text variant="caption">{t(`signIn.${mode}.about`)}</Text>}
      {names.slice(0, -1).map((name, index) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={labelOf(name)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(names[index + 1])}
          {...INPUTS[name]}
        />
      ))}
      <PasswordField
        control={control}
        name="password"
        label={labelOf("password")}
        isNew={mode !== "signIn"}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button size="large" label={t(`signIn.${mode}.action`)} busy={busy} onPress={submit} />
      {mode === "signIn" && <Button kind="plain" label={t("signIn.forgotten")} onPress={() => changeMode("reset")} />}
    </>
  );
}
