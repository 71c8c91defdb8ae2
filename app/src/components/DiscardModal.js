import { useTranslation } from "react-i18next";
import { ConfirmModal } from "./ConfirmModal";

/** Asks before what was typed is thrown away. Takes `visible`, `onConfirm` and `onCancel`. */
export function DiscardModal(props) {
  const { t } = useTranslation();
  return (
    <ConfirmModal
      title={t("common.leaveTitle")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      danger
      {...props}
    />
  );
}
