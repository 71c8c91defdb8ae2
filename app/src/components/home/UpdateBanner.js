import { useTranslation } from "react-i18next";
import { useUpdateStore } from "../../state/updateStore";
import { Banner } from "../Banner";

/** Offered on Home, where a reload interrupts nothing. */
export function UpdateBanner() {
  const { t } = useTranslation();
  const reload = useUpdateStore((update) => update.reload);
  if (!reload) return null;
  return <Banner icon="refresh-outline" text={t("server.update")} actionLabel={t("common.reload")} onAction={reload} />;
}
