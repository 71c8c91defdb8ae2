import { useTranslation } from "react-i18next";
import { LOAD_ICON } from "./loads/LoadPill";
import { Pill } from "./Pill";

export const STATUS_LOOKS = {
  queued: { tone: "neutral", icon: "cloud-upload-outline" },
  analysing: { tone: "accent", icon: "scan-outline" },
  draft: { tone: "info", icon: "create-outline" },
  submitted: { tone: "success", icon: "checkmark-circle-outline" },
  redo_requested: { tone: "warning", icon: "refresh-outline" },
  locked: { tone: "accent", icon: "lock-closed-outline" },
  archived: { tone: "neutral", icon: "archive-outline" },
  failed: { tone: "danger", icon: "alert-circle-outline" },
};

const UNSETTLED = { tone: "warning", icon: "alert-circle-outline" };

/** A tally that was submitted with open questions or unchecked doubts gets no green tick. */
export function StatusChip({ status, isUnsettled, shippedAt }) {
  const { t } = useTranslation();
  if (shippedAt) return <Pill icon={LOAD_ICON} label={t("trade.shipping.shipped")} />;
  return (
    <Pill
      label={t(`trade.statuses.${status}`)}
      {...(isUnsettled && status === "submitted" ? UNSETTLED : STATUS_LOOKS[status])}
    />
  );
}
