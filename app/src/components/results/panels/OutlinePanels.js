import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { measureOutline } from "../../../../../core/widths.js";
import { splitParts } from "../../../editing/commands";
import { mergeCandidates } from "../../../editing/mending";
import { space } from "../../../theme";
import { Button } from "../../Button";
import { Segmented } from "../../Segmented";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";
import { BoardGrid } from "./BoardGrid";
import { Instruction } from "./Instruction";
import { PanelHeader } from "./PanelHeader";
import { ToolRow } from "../../Tool";

const CUT_DIRECTIONS = ["across", "along"];

function CancelButton() {
  const { t } = useTranslation();
  const { commands } = useResults();
  return <Button kind="secondary" label={t("common.cancel")} onPress={commands.close} style={styles.button} />;
}

export function AddPanel() {
  const { t } = useTranslation();
  return (
    <>
      <PanelHeader title={t("results.add.title")} />
      <Instruction text={t("results.add.instruction")} />
      <ToolRow>
        <CancelButton />
      </ToolRow>
    </>
  );
}

export function TapePanel() {
  const { t } = useTranslation();
  return (
    <>
      <PanelHeader title={t("results.tape.title")} />
      <Instruction text={t("results.tape.instruction")} />
    </>
  );
}

export function SplitPanel() {
  const { t } = useTranslation();
  const results = useResults();
  const { tally, mode, selection, format, commands } = results;
  const parts = splitParts(results);
  const widthOf = (polygon) => format.width(measureOutline(polygon, tally.calibration, tally.form.lumberType).widthMm);
  return (
    <>
      <PanelHeader title={t("results.split.title", { number: selection[0].index })} />
      {parts ? (
        <Text variant="title" style={styles.message}>
          {parts.map(widthOf).join("  |  ")}
        </Text>
      ) : (
        <Instruction text={t("results.split.tooSmall")} />
      )}
      <Segmented
        options={CUT_DIRECTIONS.map((value) => ({ value, label: t(`results.split.${value}`) }))}
        value={mode.direction}
        onChange={commands.turnCut}
      />
      <ToolRow>
        <CancelButton />
        <Button
          icon="cut-outline"
          label={t("results.tools.split")}
          disabled={!parts}
          onPress={commands.split}
          style={styles.button}
        />
      </ToolRow>
    </>
  );
}

export function MergePanel() {
  const { t } = useTranslation();
  const { tally, selection } = useResults();
  return (
    <>
      <PanelHeader title={t("results.merge.title", { number: selection[0].index })} />
      <BoardGrid boards={mergeCandidates(tally, selection[0])} />
      <ToolRow>
        <CancelButton />
      </ToolRow>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  message: { padding: space.sm, textAlign: "center" },
});
