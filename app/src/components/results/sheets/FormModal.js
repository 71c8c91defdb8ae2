import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BundleForm } from "../../bundle/BundleForm";
import { Banner } from "../../Banner";
import { Button } from "../../Button";
import { DiscardModal } from "../../DiscardModal";
import { SheetModal } from "../../SheetModal";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";

/** The bundle form after analysis. A change is an edit like any other: the totals follow, and it can be undone. */
export function FormModal({ onClose }) {
  const { t } = useTranslation();
  const { measurement, tally, isEditable, commands, saving } = useResults();
  const [shown] = useState(tally.form);
  const [measuredWidthsMm] = useState(() => tally.live.map((board) => board.widthMm));
  const [isAsking, setIsAsking] = useState(false);

  function apply(form) {
    commands.changeForm(shown, form);
    saving.clearError();
    onClose();
  }

  const renderFrame = ({ fields, submit, isDirty }) => (
    <SheetModal
      visible
      title={t("results.editBundle")}
      onClose={isDirty ? () => setIsAsking(true) : onClose}
      footer={<Button size="large" label={t("common.done")} disabled={!isEditable} onPress={submit} />}
    >
      {!isEditable && <Banner tone="warning" text={t("results.formHeld")} />}
      <Text variant="caption">{t("results.formNote")}</Text>
      {fields}
      <DiscardModal visible={isAsking} onConfirm={onClose} onCancel={() => setIsAsking(false)} />
    </SheetModal>
  );

  return (
    <BundleForm
      initial={shown}
      measurementId={measurement.id}
      measuredWidthsMm={measuredWidthsMm}
      onSubmit={apply}
      renderFrame={renderFrame}
    />
  );
}
