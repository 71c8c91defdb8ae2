import { useNavigation } from "@react-navigation/native";
import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { isOffered } from "../../../../core/rights.js";
import { lengthsOf } from "../../editing/lengths";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../state/sessionStore";
import { colors, column, space, TOUCH } from "../../theme";
import { asUploaded } from "../../utils/queuedBundle";
import { FocusedStatusBar } from "../FocusedStatusBar";
import { BoardCanvas } from "./BoardCanvas";
import { HintRow } from "./HintRow";
import { LengthLegend } from "./LengthLegend";
import { Panel } from "./panels/Panel";
import { ResultsContext } from "./ResultsContext";
import { ScaleBadge } from "./ScaleBadge";
import { Sheets } from "./sheets/Sheets";
import { SketchLayer } from "./SketchLayer";
import { TitleBar } from "./TitleBar";
import { useBackClosesMode } from "./useBackClosesMode";
import { useCommands } from "./useCommands";
import { useEditor } from "./useEditor";
import { useLayout } from "./useLayout";
import { useQuestion } from "./useQuestion";
import { useSaving } from "./useSaving";

/** Where the controls lie over the photo. Each reads the context itself, and draws again only the part that changed. */
const Overlay = memo(function Overlay({ controlsHeight, hintPlace, onGap }) {
  const [hasRoom, setHasRoom] = useState(true);
  function measureGap({ nativeEvent: { layout } }) {
    setHasRoom(layout.height >= TOUCH);
    onGap(layout);
  }
  return (
    <>
      <TitleBar />
      <View style={styles.gap} testID="photo-gap" onLayout={measureGap}>
        {hasRoom && <LengthLegend />}
        {hasRoom && <ScaleBadge />}
      </View>
      <View style={[styles.controls, { minHeight: controlsHeight }]}>
        <View style={[styles.hint, hintPlace]}>
          <HintRow />
        </View>
        <Panel />
      </View>
    </>
  );
});

/** An analysed bundle: the photo with its outlines, and the panels that float over it. */
export function ResultsEditor({ measurement, reload }) {
  const navigation = useNavigation();
  const user = useUser();
  const editor = useEditor(measurement);
  const saving = useSaving(measurement, editor, reload);
  const question = useQuestion(measurement, editor, saving);
  const { state, commands, notice, reveal } = useCommands(editor, question);
  useBackClosesMode(state.mode, commands);
  const format = useFormat(editor.tally.form.units);
  const lengths = useMemo(() => lengthsOf(editor.tally), [editor.tally]);
  const [sheet, setSheet] = useState(null);
  const [listed, setListed] = useState(null);
  const { frame, overlayPlace, ...layout } = useLayout(state, listed !== null);
  const retake = () => navigation.navigate("Camera", { retakeId: measurement.id });

  if (!editor.isLoaded) return <View style={styles.screen} />;

  const context = {
    ...state,
    measurement,
    editor,
    saving,
    commands,
    notice,
    lengths,
    format,
    listed,
    setListed,
    openSheet: setSheet,
    retake: isOffered("retake", user, asUploaded(measurement)) ? retake : null,
  };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar onDark />
      {frame && <BoardCanvas {...{ measurement, state, commands, lengths, frame, reveal, format }} />}
      {/* The canvas stays outside, or React would search its hundreds of labels for readers of the context. */}
      <ResultsContext value={context}>
        <View style={[styles.overlay, overlayPlace]}>
          <Overlay {...layout} />
        </View>
        <Sheets name={sheet} onClose={() => setSheet(null)} />
      </ResultsContext>
      <SketchLayer format={format} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "box-none" },
  gap: {
    flex: 1,
    overflow: "hidden",
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
  hint: { pointerEvents: "box-none" },
  controls: {
    ...column,
    flexShrink: 1,
    justifyContent: "flex-end",
    gap: space.xs,
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
});
