import { useTranslation } from "react-i18next";
import { warningText } from "../../../../../core/warnings.js";
import { Banner } from "../../Banner";
import { Button } from "../../Button";
import { Card } from "../../Card";
import { ListRow } from "../../ListRow";
import { SheetModal } from "../../SheetModal";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";

/** How far the result can be trusted: where the scale came from, every warning, and the two ways to mend them. */
export function ScaleModal({ onClose }) {
  const { t } = useTranslation();
  const { tally, isEditable, format, openSheet, retake } = useResults();
  const { measuredThicknessMm, referenceType, warnings, form } = tally;
  const figure = (text) => <Text variant="heading">{text}</Text>;

  function closeAndRetake() {
    onClose();
    retake();
  }

  const footer = isEditable && (
    <>
      <Button
        kind="secondary"
        icon="create-outline"
        label={t("results.editBundle")}
        onPress={() => openSheet("form")}
      />
      {retake && <Button kind="secondary" icon="camera-outline" label={t("common.retake")} onPress={closeAndRetake} />}
    </>
  );

  return (
    <SheetModal visible title={t("results.scale.title")} onClose={onClose} footer={footer}>
      {warnings.map((code) => (
        <Banner key={code} tone="warning" text={warningText(code, format.language)} />
      ))}
      <Card style={{ gap: 0 }}>
        <Text>{t(referenceType === "none" ? "results.scale.fromThickness" : "results.scale.fromMarkers")}</Text>
        <ListRow title={t("results.scale.enteredThickness")} right={figure(format.thickness(form.thicknessMm))} />
        {measuredThicknessMm !== null && (
          <ListRow title={t("trade.terms.measuredThickness")} right={figure(format.thickness(measuredThicknessMm))} />
        )}
        <Text variant="caption">{t(`trade.widthRules.${form.lumberType}`)}</Text>
      </Card>
    </SheetModal>
  );
}
