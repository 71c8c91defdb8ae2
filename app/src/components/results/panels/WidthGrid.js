import { useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { pickedCell } from "../../../editing/commands";
import { colors, space, TOUCH } from "../../../theme";
import { TallyGrid } from "../../TallyGrid";
import { useResults } from "../ResultsContext";

/** The tally's grid, in whatever height the panel has left. A tap lights up a cell's boards on the photo. */
export function WidthGrid() {
  const { tally, selection, commands } = useResults();
  const picked = useMemo(() => pickedCell(tally, selection), [tally, selection]);
  return (
    <View style={styles.room}>
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        <TallyGrid
          tally={tally.tally}
          form={tally.form}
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
