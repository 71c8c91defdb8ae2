import { useTranslation } from "react-i18next";
import { widthRuleOf } from "../../../../../core/tally-text.js";
import { markerSideText } from "../../../../../core/units.js";
import { warningText } from "../../../../../core/warnings.js";
import { Banner } from "../../Banner";
import { Card } from "../../Card";
import { ListRow } from "../../ListRow";
import { SheetModal } from "../../SheetModal";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";

/** Where the scale comes from. A taped board also shows how far off the photo's own scale was. */
function sourceText(t, { referenceType, form, choices, calibration }, format) {
  if (choices.tape) {
    const bias = 1 / calibration.tapeFactor - 1;
    const source = t("results.scale.fromTape", { width: format.width(choices.tape.widthMm) });
    const percent = format.number(100 * Math.abs(bias), 1);
    return `${source} ${t(bias < 0 ? "results.scale.readNarrow" : "results.scale.readWide", { percent })}`;
  }
  if (referenceType === "none") return t("results.scale.fromThickness");
  return t("results.scale.fromMarkers", { side: markerSideText(form.markerSideMm, form.units, format.language) });
}

function Remedies({ onClose }) {
  const { t } = useTranslation();
  const { tally, commands, openSheet, retake } = useResults();
  const closing = (action) => () => {
    onClose();
    action();
  };
  return (
    <Card style={{ gap: 0 }}>
      <ListRow icon="resize-outline" title={t("results.tape.title")} onPress={closing(() => commands.start("tape"))} />
      {tally.choices.tape && (
        <ListRow icon="close" title={t("results.tape.drop")} onPress={() => commands.apply({ type: "untape" })} />
      )}
      {tally.referenceType !== "none" && (
        <ListRow icon="qr-code-outline" title={t("settings.markers.title")} onPress={() => openSheet("markerSide")} />
      )}
      <ListRow icon="create-outline" title={t("results.editBundle")} onPress={() => openSheet("form")} />
      {retake && <ListRow icon="camera-outline" title={t("common.retake")} onPress={closing(retake)} />}
    </Card>
  );
}

/** How far the result can be trusted: where the scale came from, every warning, and the ways to mend them. */
export function ScaleModal({ onClose }) {
  const { t } = useTranslation();
  const { tally, isEditable, format } = useResults();
  const { measuredThicknessMm, warnings, form } = tally;
  const figure = (text) => <Text variant="heading">{text}</Text>;
  return (
    <SheetModal visible title={t("results.scale.title")} onClose={onClose}>
      {warnings.map((code) => (
        <Banner key={code} tone="warning" text={warningText(code, format.language)} />
      ))}
      <Card style={{ gap: 0 }}>
        <Text>{sourceText(t, tally, format)}</Text>
        <ListRow title={t("results.scale.enteredThickness")} right={figure(format.bundleThickness(form))} />
        {measuredThicknessMm !== null && (
          <ListRow title={t("trade.terms.measuredThickness")} right={figure(format.thickness(measuredThicknessMm))} />
        )}
        <Text variant="caption">{t(`trade.widthRules.${widthRuleOf(form)}`)}</Text>
      </Card>
      {isEditable && <Remedies onClose={onClose} />}
    </SheetModal>
  );
}
