import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { distance } from "../../../../core/geometry.js";
import { moveOutlineEnd, outlineEnds } from "../../../../core/outlines.js";
import { splitParts } from "../../editing/commands";
import { useStableCallback } from "../../hooks/useStableCallback";
import { colors, radius, shadow, TOUCH } from "../../theme";
import { toPhoto, toScreen } from "../../utils/viewport";
import { Icon } from "../Icon";
import { boardHeightOf, clearSketch, CROSSHAIR_LIFT, sketchOutlines, useSketchStore } from "./sketch";

const KNOB_SIZE = 32;
const DRAG_START = 3;
const MIN_BOARD_HEIGHT = 12;

const Knob = memo(function Knob({ photoX, photoY, icon, label, view, onMove, onDrop, onTap }) {
  const isSketching = useSketchStore(({ sketch }) => sketch !== null);
  const place = useAnimatedStyle(() => {
    const [x, y] = toScreen(view.get(), [photoX, photoY]);
    return { transform: [{ translateX: x - TOUCH / 2 }, { translateY: y + CROSSHAIR_LIFT - TOUCH / 2 }] };
  }, [photoX, photoY]);

  // The event's own translation leaves out the first points of the drag.
  const grip = useSharedValue([0, 0]);

  function crosshairOf({ absoluteX, absoluteY }) {
    const [x, y] = toScreen(view.get(), [photoX, photoY]);
    const [gripX, gripY] = grip.get();
    return [x + absoluteX - gripX, y + absoluteY - gripY];
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_START)
    .onBegin((event) => grip.set([event.absoluteX, event.absoluteY]))
    .onUpdate((event) => onMove(crosshairOf(event)))
    .onEnd((event, finished) => finished && onDrop(toPhoto(view.get(), crosshairOf(event))))
    .onFinalize(clearSketch);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event, tapped) => tapped && onTap([event.absoluteX, event.absoluteY]));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <Animated.View role="img" aria-label={label} style={[styles.target, isSketching && styles.hidden, place]}>
        <View style={styles.stem} />
        <View style={styles.knob}>
          <Icon name={icon} size={18} color={colors.onDark} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
});

/**
 * A knob that hangs below a point of the photo, so that the finger on it hides nothing.
 * `outlinesAt(point)` gives what a drop there would make. A tap falls through to `onTap`, with its screen point.
 */
function Handle({ at: [photoX, photoY], view, tally, outlinesAt, onDrop, ...props }) {
  const sketch = useStableCallback((crosshair) =>
    sketchOutlines(outlinesAt(toPhoto(view.get(), crosshair)), crosshair, view.get(), tally),
  );
  const drop = useStableCallback(onDrop);
  return <Knob {...props} {...{ photoX, photoY, view }} onMove={sketch} onDrop={drop} />;
}

/** The knobs of the chosen board: one at each end, or one on the cut while it is being split. */
export function Handles({ state, commands, view, scale, onTap }) {
  const { t } = useTranslation();
  const { tally, mode, selection, isEditable } = state;
  const shared = { view, tally, onTap };

  if (mode.name === "split") {
    return (
      <Handle
        {...shared}
        at={mode.cut}
        icon="cut-outline"
        label={t("results.handles.cut")}
        outlinesAt={(point) => splitParts(state, point) ?? []}
        onDrop={commands.moveCut}
      />
    );
  }
  if (mode.name !== "board" || !isEditable) return null;

  const { polygon } = selection[0];
  const ends = outlineEnds(polygon, tally.calibration);
  // On a board that looks this small the knobs would overlap, and catch drags that were meant to pan.
  const boardHeight = boardHeightOf(tally) * scale;
  if (distance(...ends) * scale < TOUCH || boardHeight < MIN_BOARD_HEIGHT) return null;
  return ends.map((end, index) => {
    const movedTo = (point) => moveOutlineEnd(polygon, index, point, tally.calibration);
    return (
      <Handle
        {...shared}
        key={index}
        at={end}
        icon="code-outline"
        label={t(index === 0 ? "results.handles.start" : "results.handles.end")}
        outlinesAt={(point) => [movedTo(point)]}
        onDrop={(point) => commands.reshape(movedTo(point))}
      />
    );
  });
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    left: 0,
    top: 0,
    width: TOUCH,
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
  },
  hidden: { opacity: 0 },
  stem: {
    position: "absolute",
    bottom: TOUCH / 2,
    width: 4,
    height: CROSSHAIR_LIFT,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.onDark,
    pointerEvents: "none",
  },
  knob: {
    ...shadow,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onDark,
    backgroundColor: colors.actionInk,
  },
});
