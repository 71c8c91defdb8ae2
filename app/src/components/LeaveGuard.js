import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmModal } from "./ConfirmModal";

/** Asks before Back throws away what was typed on this screen. `mayLeave()` lets a saved form go without the question. */
export function LeaveGuard({ active, mayLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(active, ({ data }) => (mayLeave() ? navigation.dispatch(data.action) : setHeldAction(data.action)));
  return (
    <ConfirmModal
      visible={heldAction !== null}
      title={t("common.leaveTitle")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      danger
      onConfirm={() => navigation.dispatch(heldAction)}
      onCancel={() => setHeldAction(null)}
    />
  );
}
