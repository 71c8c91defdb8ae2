import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createResetCode, deactivateUser, reactivateUser, transferSupervisor } from "../../api/team";
import { useAction } from "../../hooks/useAction";
import { Banner } from "../Banner";
import { Card } from "../Card";
import { ConfirmModal } from "../ConfirmModal";
import { ErrorBanner } from "../ErrorBanner";
import { ListRow } from "../ListRow";
import { OfflineBanner } from "../OfflineBanner";
import { SheetModal } from "../SheetModal";
import { ResetCode } from "./ResetCode";

const ACTIONS = {
  reset: { icon: "key-outline", tone: "info" },
  transfer: { icon: "shield-checkmark-outline", tone: "accent", send: transferSupervisor, asksFirst: true },
  deactivate: { icon: "person-remove-outline", tone: "danger", send: deactivateUser, asksFirst: true },
  reactivate: { icon: "person-add-outline", tone: "success", send: reactivateUser, asksFirst: false },
};

/** What the supervisor can do with one member. `onChange(request)` gets the chosen request to send. */
export function MemberModal({ member, disabled, onChange, onClose }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  const [reset, setReset] = useState(null);
  const { run, error } = useAction();
  const name = member.displayName;
  const offered = member.active ? ["reset", "transfer", "deactivate"] : ["reactivate"];

  function send(action) {
    onClose();
    onChange(() => ACTIONS[action].send(member.id));
  }

  function choose(action) {
    if (action === "reset") run(async () => setReset(await createResetCode(member.id)));
    else if (ACTIONS[action].asksFirst) setQuestion(action);
    else send(action);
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
      onPress={() => choose(action)}
    />
  );

  const choices = reset ? <ResetCode member={member} reset={reset} /> : <Card>{offered.map(rowOf)}</Card>;

  return (
    <SheetModal visible title={name} onClose={onClose}>
      <OfflineBanner />
      {member.role === "supervisor" ? <Banner text={t("team.selfAdvice")} /> : choices}
      <ErrorBanner error={error} />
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
