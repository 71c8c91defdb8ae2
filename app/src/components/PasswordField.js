import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../core/limits.js";
import { FormField } from "./FormField";
import { IconButton } from "./IconButton";

/** A password that can be shown, since gloves mistype. `isNew` is for one that is being chosen. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? t("signIn.passwordHint", { min: LIMITS.password.min }) : null}
      right={
        <IconButton
          icon={shown ? "eye-off-outline" : "eye-outline"}
          label={t(shown ? "signIn.hidePassword" : "signIn.showPassword")}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
