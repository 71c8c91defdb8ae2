import { StyleSheet } from "react-native";
import { space } from "../../../theme";
import { Glass } from "../../Glass";
import { useResults } from "../ResultsContext";
import { BoardPanel } from "./BoardPanel";
import { ClusterPanel } from "./ClusterPanel";
import { ConflictPanel, NoBoardsPanel, ReapplyPanel } from "./MessagePanels";
import { AddPanel, MergePanel, SplitPanel } from "./OutlinePanels";
import { TallyPanel } from "./TallyPanel";

const PANELS = {
  browse: { Content: TallyPanel, hasList: true },
  board: { Content: BoardPanel, hasList: true },
  cluster: { Content: ClusterPanel, hasList: true },
  merge: { Content: MergePanel },
  add: { Content: AddPanel },
  split: { Content: SplitPanel },
  conflict: { Content: ConflictPanel },
  reapply: { Content: ReapplyPanel },
  noBoards: { Content: NoBoardsPanel },
};

/** Whatever must be settled first, or else the present mode. */
function panelName({ editor, saving, tally, mode }) {
  if (saving.isOvertaken) return "conflict";
  if (editor.isOutdated && editor.mayEdit) return "reapply";
  return tally.boardCount === 0 && mode.name === "browse" ? "noBoards" : mode.name;
}

/** The glass panel at the bottom. One with a list gives it all the room there is. */
export function Panel() {
  const { Content, hasList } = PANELS[panelName(useResults())];
  return (
    <Glass style={[styles.panel, hasList && styles.growing]}>
      <Content />
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: space.sm },
  growing: { flexGrow: 1 },
});
