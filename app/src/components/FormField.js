import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { problemText } from "../../../core/validation.js";
import { Field } from "./Field";

/**
 * A Field bound to react-hook-form. An error's message is one of core's problem codes, or, when its type is "refused",
 * a finished sentence.
 */
export function FormField({ control, name, ...props }) {
  const { i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { type, message } = fieldState.error ?? {};
  const error = type === "refused" ? message : message && problemText(message, i18n.language);
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} {...props} />;
}
