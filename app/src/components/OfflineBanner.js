import { useTranslation } from "react-i18next";
import { useOnline } from "../state/connectionStore";
import { Banner } from "./Banner";

/** Explains why a screen's buttons are disabled; shows nothing while online. */
export function OfflineBanner({ text, style }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return <Banner tone="neutral" icon="cloud-offline-outline" text={text ?? t("common.offline")} style={style} />;
}
