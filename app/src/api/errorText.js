import { TEXTS } from "../../../core/texts/index.js";
import { problemText } from "../../../core/validation.js";
import { i18n } from "../i18n";

/** A sentence for the user: translated by the error's code, or else the server's own message. */
export function errorText({ code, message, details }) {
  const codes = details?.bundles?.map(({ bundleCode }) => bundleCode).join(", ");
  if (i18n.exists(`errors.${code}`)) return i18n.t(`errors.${code}`, { replace: { ...details, codes } });
  if (TEXTS.en.problems[code]) return problemText(code, i18n.language);
  return typeof code === "string" ? message : i18n.t("errors.unexpected", { message });
}
