import { useTranslation } from "react-i18next";
import { Banner } from "../Banner";

/** Asks for a new API key while someone who has left may know the present one. */
export function ReplaceKeyBanner({ keyKnownTo, ...action }) {
  const { t } = useTranslation();
  if (keyKnownTo.length === 0) return null;
  const text = t("integration.key.knownTo", { names: keyKnownTo.join(", ") });
  return <Banner tone="warning" icon="key-outline" title={t("integration.key.replace")} text={text} {...action} />;
}
