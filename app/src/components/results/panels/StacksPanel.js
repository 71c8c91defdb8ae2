import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { liveBoards } from "../../../../../core/tally.js";
import { Button } from "../../Button";
import { Chip } from "../../Chip";
import { useResults } from "../ResultsContext";
import { PanelHeader } from "./PanelHeader";

/** Chooses the stacks that are the bundle. The chips serve where a stack is too small to tap, or cannot be seen. */
export function StacksPanel() {
  const { t } = useTranslation();
  const { measurement, tally, commands } = useResults();
  const boards = [...tally.live, ...liveBoards(tally.leftOut)];
  return (
    <>
      <PanelHeader title={t("results.tools.stacks")} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {measurement.survey.stacks.map(({ id }) => {
          const isChosen = tally.chosenIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              icon={isChosen ? "checkmark" : "add"}
              label={t("common.pieces", { count: boards.filter((board) => board.stack === id).length })}
              selected={isChosen}
              onPress={() => commands.toggleStack(id)}
            />
          );
        })}
      </ScrollView>
      <Button label={t("common.done")} onPress={commands.close} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6 },
});
