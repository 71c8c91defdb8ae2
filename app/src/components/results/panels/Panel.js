import { Activity } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "../../../theme";
import { Glass } from "../../Glass";
import { useResults } from "../ResultsContext";
import { BoardGrid } from "./BoardGrid";
import { BoardControls, BoardHeader } from "./BoardPanel";
import { ClusterControls, ClusterHeader } from "./ClusterPanel";
import { ConflictPanel, HeldPanel, NoBoardsPanel } from "./MessagePanels";
import { AddPanel, MergePanel, SplitPanel, TapePanel } from "./OutlinePanels";
import { StacksPanel } from "./StacksPanel";
import { TallyControls, TallyHeader } from "./TallyPanel";
import { WidthGrid } from "./WidthGrid";

// These share one list between their header and their controls, so that it keeps its place from mode to mode.
const LIST_PANELS = {
  browse: {},
  board: { Header: BoardHeader, Controls: BoardControls },
  cluster: { Header: ClusterHeader, Controls: ClusterControls },
};

const PLAIN_PANELS = {
  add: AddPanel,
  split: SplitPanel,
  merge: MergePanel,
  stacks: StacksPanel,
  tape: TapePanel,
  conflict: ConflictPanel,
  held: HeldPanel,
  noBoards: NoBoardsPanel,
};

/** Whatever must be settled first, or else the present mode. */
function panelName({ editor, saving, tally, mode }) {
  if (saving.isOvertaken) return "conflict";
  if (editor.isHeld) return "held";
  return tally.boardCount === 0 && mode.name === "browse" ? "noBoards" : mode.name;
}

/** The glass panel at the bottom. An unfolded list gets all the room there is. */
export function Panel() {
  const results = useResults();
  const { listed, tally } = results;
  const name = panelName(results);
  if (name in PLAIN_PANELS) {
    const Content = PLAIN_PANELS[name];
    return (
      <Glass style={styles.panel}>
        {/* Merging has a list of its own, which a ScrollView must not hold. */}
        {name === "merge" ? (
          <Content />
        ) : (
          <ScrollView contentContainerStyle={styles.plain}>
            <Content />
          </ScrollView>
        )}
      </Glass>
    );
  }

  const { Header, Controls } = LIST_PANELS[name];
  // Most edits end in browsing, which is quicker to show again than to build.
  const browsing = name === "browse" ? "visible" : "hidden";
  return (
    <Glass style={[styles.panel, listed && styles.growing]}>
      <Activity mode={browsing}>
        <TallyHeader />
      </Activity>
      {Header && <Header />}
      {listed && (name === "browse" && listed === "widths" ? <WidthGrid /> : <BoardGrid boards={tally.live} />)}
      <Activity mode={browsing}>
        <TallyControls />
      </Activity>
      {Controls && <Controls />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  plain: { gap: 6 },
  panel: { flexShrink: 1, gap: 6, padding: space.sm },
  growing: { flexGrow: 1 },
});
