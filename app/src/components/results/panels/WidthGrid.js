import { useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { countBoards } from "../../../../../core/tally.js";
import { colors, space, TOUCH } from "../../../theme";
import { TallyGrid } from "../../TallyGrid";
import { useResults } from "../ResultsContext";

/** The tally's grid, in whatever height the panel has left. A tap lights up a cell's boards on the photo. */
export function WidthGrid() {
  const { tally, selection, commands } = useResults();
  const { live, form } = tally;
  const picked = useMemo(
    () => countBoards(live, form).find(({ board }) => board === selection[0]),
    [live, form, selection],
  );
  return (
    <View style={styles.room}>
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        <TallyGrid
          tally={tally.tally}
          form={form}
          picked={picked}
          onPick={commands.pickCell}
          cellFill={colors.surface}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: TOUCH },
  list: { position: "absolute", inset: 0 },
  content: { paddingHorizontal: space.xs },
});
