import { useState } from "react";
import { useTranslation } from "react-i18next";
import { deactivateUser, reactivateUser, transferSupervisor } from "../../api/team";
import { Banner } from "../Banner";
import { Card } from "../Card";
import { ConfirmModal } from "../ConfirmModal";
import { ListRow } from "../ListRow";
import { OfflineBanner } from "../OfflineBanner";
import { SheetModal } from "../SheetModal";

const ACTIONS = {
  transfer: { icon: "shield-checkmark-outline", tone: "accent", send: transferSupervisor, asksFirst: true },
  deactivate: { icon: "person-remove-outline", tone: "danger", send: deactivateUser, asksFirst: true },
  reactivate: { icon: "person-add-outline", tone: "success", send: reactivateUser, asksFirst: false },
};

/** What the supervisor can do with one member. `onChange(request)` gets the chosen request to send. */
export function MemberModal({ member, disabled, onChange, onClose }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  const name = member.displayName;
  const offered = member.active ? ["transfer", "deactivate"] : ["reactivate"];

  function send(action) {
    onClose();
    onChange(() => ACTIONS[action].send(member.id));
  }

  const rowOf = (action) => (
    <ListRow
      key={action}
      icon={ACTIONS[action].icon}
      tone={ACTIONS[action].tone}
      title={t(`team.${action}.action`)}
      detail={t(`team.${action}.about`)}
      right={null}
      disabled={disabled}
      onPress={() => (ACTIONS[action].asksFirst ? setQuestion(action) : send(action))}
    />
  );

  return (
    <SheetModal visible title={name} onClose={onClose}>
      <OfflineBanner />
      {member.role === "supervisor" ? <Banner text={t("team.selfAdvice")} /> : <Card>{offered.map(rowOf)}</Card>}
      {question && (
        <ConfirmModal
          visible
          title={t(`team.${question}.question`, { name })}
          text={t(`team.${question}.consequence`, { name })}
          confirmLabel={t(`team.${question}.confirm`)}
          danger={question === "deactivate"}
          onConfirm={() => send(question)}
          onCancel={() => setQuestion(null)}
        />
      )}
    </SheetModal>
  );
}
