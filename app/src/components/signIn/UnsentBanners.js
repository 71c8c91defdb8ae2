import { useTranslation } from "react-i18next";
import { useQueueStore } from "../../state/queueStore";
import { Banner } from "../Banner";

/** Tells whoever picks up the phone that bundles on it have not reached the server, and whose they are. */
export function UnsentBanners() {
  const { t } = useTranslation();
  const items = useQueueStore((queue) => queue.items);
  const names = new Map(items.map((item) => [item.createdBy, item.createdByName]));
  return [...names].map(([userId, name]) => (
    <Banner
      key={userId}
      tone="warning"
      icon="cloud-upload-outline"
      title={t("common.unsent", { name, count: items.filter((item) => item.createdBy === userId).length })}
      text={t("signIn.unsentAdvice")}
    />
  ));
}
