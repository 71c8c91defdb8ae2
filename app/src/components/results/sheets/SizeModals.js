import { useTranslation } from "react-i18next";
import { calibrate, isBelievableTape } from "../../../../../core/calibration.js";
import { problemText } from "../../../../../core/validation.js";
import { SizeSheet } from "../../SizeSheet";
import { useResults } from "../ResultsContext";

/** A sheet for a size of the chosen boards. */
function BoardsSheet({ size, ...props }) {
  const { t } = useTranslation();
  const { tally, selection } = useResults();
  if (selection.length === 0) return null;
  const title =
    selection.length === 1
      ? t("results.board", { number: selection[0].index })
      : t("results.cluster.circled", { count: selection.length });
  return <SizeSheet {...{ title, size }} mm={selection[0][`${size}Mm`]} units={tally.form.units} {...props} />;
}

function useTaping() {
  const { t } = useTranslation();
  const { measurement, tally, selection, format, commands } = useResults();
  function take(widthMm) {
    const tape = { polygon: selection[0].polygon, widthMm };
    const taped = calibrate(measurement.survey, tally.form, { ...tally.choices, tape });
    return isBelievableTape(taped) ? commands.tape(widthMm) : problemText("tape_range", format.language);
  }
  return { label: t("results.tape.use"), take };
}

export function LengthModal({ onClose }) {
  const { t } = useTranslation();
  const { commands } = useResults();
  const actions = [{ label: t("results.set.length"), take: commands.setLength }];
  return <BoardsSheet size="length" actions={actions} onClose={onClose} />;
}

export function WidthModal({ onClose }) {
  const { t } = useTranslation();
  const { mode, commands } = useResults();
  const taping = useTaping();
  const setting = { label: t("results.set.width"), take: commands.setWidth };
  const forAll = { label: t("results.set.widthOfAll"), take: commands.setWidthOfAll };
  return (
    <BoardsSheet
      size="width"
      actions={mode.name === "board" ? [setting, forAll, taping] : [setting]}
      onClose={onClose}
    />
  );
}

export function TapeModal({ onClose }) {
  const { t } = useTranslation();
  const { tally } = useResults();
  const hint = t(`results.tape.how.${tally.form.lumberType}`);
  return <BoardsSheet size="width" hint={hint} actions={[useTaping()]} onClose={onClose} />;
}

export function MarkerSideModal({ onClose }) {
  const { t } = useTranslation();
  const { tally, commands } = useResults();
  const take = (markerSideMm) => commands.answer("scale", markerSideMm, { markerSideMm });
  return (
    <SizeSheet
      title={t("settings.markers.title")}
      size="markerSide"
      mm={tally.form.markerSideMm}
      units={tally.form.units}
      hint={t("settings.markers.note")}
      actions={[{ label: t("settings.markers.set"), take }]}
      onClose={onClose}
    />
  );
}
