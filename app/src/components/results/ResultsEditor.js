import { useNavigation } from "@react-navigation/native";
import { memo, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isOffered } from "../../../../core/rights.js";
import { lengthsOf } from "../../editing/lengths";
import { useFormat } from "../../hooks/useFormat";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useUser } from "../../state/sessionStore";
import { colors, column, MAX_CONTENT_WIDTH, space, TOUCH } from "../../theme";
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
import { useQuestion } from "./useQuestion";
import { useSaving } from "./useSaving";

// The share of the screen's height that the controls take while the list is unfolded.
const LIST_SHARE = { portrait: 0.56, landscape: 0.85 };
const SIDE_PANEL_WIDTH = 344;
const MIN_FRAME_HEIGHT = 80;

/** The room for the photo, given the gap between the title and the panel: the legend's row is left out of it. */
function frameIn({ x, y, width, height }) {
  const top = y + TOUCH;
  return { left: x, right: x + width, top, bottom: Math.max(y + height, top + MIN_FRAME_HEIGHT) };
}

/** Where the controls lie over the photo. Each reads the context itself, and draws again only the part that changed. */
const Overlay = memo(function Overlay({ controlsHeight, onGap }) {
  return (
    <>
      <TitleBar />
      <View style={styles.gap} testID="photo-gap" onLayout={(event) => onGap(event.nativeEvent.layout)}>
        <LengthLegend />
        <ScaleBadge />
      </View>
      <View style={[styles.controls, { minHeight: controlsHeight }]}>
        <HintRow />
        <Panel />
      </View>
    </>
  );
});

/** An analysed bundle: the photo with its outlines, and the panels that float over it. */
export function ResultsEditor({ measurement, reload }) {
  const navigation = useNavigation();
  const user = useUser();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const editor = useEditor(measurement);
  const saving = useSaving(measurement, editor, reload);
  const question = useQuestion(measurement, editor, saving);
  const { state, commands, notice, reveal } = useCommands(editor, question);
  useBackClosesMode(state.mode, commands);
  const format = useFormat(editor.tally.form.units);
  const lengths = useMemo(() => lengthsOf(editor.tally), [editor.tally]);
  const [gapFrame, setGapFrame] = useState(null);
  const [sheet, setSheet] = useState(null);
  const [listed, setListed] = useState(null);

  // The photo is fitted to the panel at rest. A tool's taller panel must not move it under a finger that just tapped it.
  const fitToGap = useStableCallback((layout) => {
    if (state.mode.name === "browse" || !gapFrame) setGapFrame({ ...frameIn(layout), cause: `${question}/${!listed}` });
  });
  const isLandscape = width > height && height < MAX_CONTENT_WIDTH;
  const photoRight = width - insets.right - SIDE_PANEL_WIDTH;
  const sideFrame = useMemo(
    () => ({ left: insets.left, right: photoRight, top: insets.top, bottom: height - insets.bottom }),
    [insets, photoRight, height],
  );
  const frame = isLandscape ? sideFrame : gapFrame;
  const controlsHeight = listed ? LIST_SHARE[isLandscape ? "landscape" : "portrait"] * height : undefined;
  const margins = { paddingTop: insets.top, paddingBottom: insets.bottom + space.sm };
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
    retake: isOffered("retake", user, measurement) ? retake : null,
  };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar onDark />
      {frame && <BoardCanvas {...{ measurement, state, commands, lengths, frame, reveal, format }} />}
      {/* The canvas stays outside, or React would search its hundreds of labels for readers of the context. */}
      <ResultsContext value={context}>
        <View style={[styles.overlay, margins, isLandscape && { left: photoRight, right: insets.right }]}>
          <Overlay controlsHeight={controlsHeight} onGap={fitToGap} />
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
  controls: {
    ...column,
    flexShrink: 1,
    justifyContent: "flex-end",
    gap: space.xs,
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
});
