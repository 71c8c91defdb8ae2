import { useTranslation } from "react-i18next";
import { Pill } from "../Pill";

export const LOAD_ICON = "bus-outline";

/** Names the load that a bundle is on. */
export function LoadPill({ load }) {
  const { t } = useTranslation();
  return <Pill icon={LOAD_ICON} label={t("loads.name", { number: load.number })} />;
}
