import { Activity } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../../theme";
import { Glass } from "../../Glass";
import { useResults } from "../ResultsContext";
import { BoardGrid } from "./BoardGrid";
import { BoardControls, BoardHeader } from "./BoardPanel";
import { ClusterControls, ClusterHeader } from "./ClusterPanel";
import { ConflictPanel, HeldPanel, NoBoardsPanel } from "./MessagePanels";
import { AddPanel, MergePanel, SplitPanel } from "./OutlinePanels";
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

/** The glass panel at the bottom. One with a list gives it all the room there is. */
export function Panel() {
  const results = useResults();
  const name = panelName(results);
  if (name in PLAIN_PANELS) {
    const Content = PLAIN_PANELS[name];
    return (
      <Glass style={styles.panel}>
        <Content />
      </Glass>
    );
  }

  const { Header, Controls } = LIST_PANELS[name];
  // Most edits end in browsing, which is quicker to show again than to build.
  const browsing = name === "browse" ? "visible" : "hidden";
  return (
    <Glass style={[styles.panel, styles.growing]}>
      <Activity mode={browsing}>
        <TallyHeader />
      </Activity>
      {Header && <Header />}
      {name === "browse" && results.list.showsTally ? <WidthGrid /> : <BoardGrid boards={results.tally.live} />}
      <Activity mode={browsing}>
        <TallyControls />
      </Activity>
      {Controls && <Controls />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: space.sm },
  growing: { flexGrow: 1 },
});
