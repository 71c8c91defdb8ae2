import { useNavigation } from "@react-navigation/native";
import { memo, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isOffered } from "../../../../core/rights.js";
import { clamp } from "../../../../core/statistics.js";
import { lengthsOf } from "../../editing/lengths";
import { useCommands } from "../../hooks/useCommands";
import { useEditor } from "../../hooks/useEditor";
import { useFormat } from "../../hooks/useFormat";
import { useSaving } from "../../hooks/useSaving";
import { useUser } from "../../state/sessionStore";
import { colors, column, space, TOUCH } from "../../theme";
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

// The controls keep one height in every mode, so that the photo never moves under a finger that has just tapped it.
const CONTROLS = { share: 0.43, min: 292, max: 430, expandedShare: 0.63 };
const MIN_FRAME_HEIGHT = 80;

/** The room for the photo, given the gap between the title and the panel: the legend's row is left out of it. */
function frameIn({ x, y, width, height }) {
  const top = y + TOUCH;
  return { left: x, right: x + width, top, bottom: Math.max(y + height, top + MIN_FRAME_HEIGHT) };
}

/** Where the controls lie over the photo. Each reads the context itself, and draws again only the part that changed. */
const Overlay = memo(function Overlay({ isExpanded, controlsHeight, format, onFrame }) {
  return (
    <>
      <TitleBar />
      <View
        style={styles.gap}
        testID="photo-gap"
        onLayout={(event) => onFrame({ ...frameIn(event.nativeEvent.layout), isExpanded })}
      >
        <LengthLegend />
        <ScaleBadge />
      </View>
      <View style={[styles.controls, { minHeight: controlsHeight }]}>
        <HintRow />
        <Panel />
      </View>
      <SketchLayer format={format} />
    </>
  );
});

/** An analysed bundle: the photo with its outlines, and the panels that float over it. */
export function ResultsEditor({ measurement, reload }) {
  const navigation = useNavigation();
  const user = useUser();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const editor = useEditor(measurement);
  const saving = useSaving(measurement, editor, reload);
  const { state, commands, notice, reveal } = useCommands(editor);
  useBackClosesMode(state.mode, commands);
  const format = useFormat(editor.tally.form.units);
  const lengths = useMemo(() => lengthsOf(editor.tally), [editor.tally]);
  const [frame, setFrame] = useState(null);
  const [sheet, setSheet] = useState(null);
  const [showsTally, setShowsTally] = useState(false);
  const [wantsLongList, setWantsLongList] = useState(false);

  const isExpanded = wantsLongList && state.mode.name === "browse";
  const controlsHeight = isExpanded
    ? CONTROLS.expandedShare * height
    : clamp(CONTROLS.share * height, CONTROLS.min, CONTROLS.max);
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
    list: { showsTally, setShowsTally, isExpanded, toggleExpanded: () => setWantsLongList(!wantsLongList) },
    openSheet: setSheet,
    retake: isOffered("retake", user, measurement) ? retake : null,
  };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + space.sm }]}>
      <FocusedStatusBar onDark />
      {frame && <BoardCanvas {...{ measurement, state, commands, lengths, frame, reveal, format }} />}
      {/* The canvas stays outside, or React would search its hundreds of labels for readers of the context. */}
      <ResultsContext value={context}>
        <Overlay {...{ isExpanded, controlsHeight, format }} onFrame={setFrame} />
        <Sheets name={sheet} onClose={() => setSheet(null)} />
      </ResultsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  gap: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
  controls: {
    ...column,
    justifyContent: "flex-end",
    gap: space.xs,
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
});
