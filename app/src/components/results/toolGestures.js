// The one-finger gestures that edit. They run on the JavaScript thread, because they call core's geometry.
import { Gesture } from "react-native-gesture-handler";
import { distance } from "../../../../core/geometry.js";
import { boardAt } from "../../../../core/selection.js";
import { drawnOutline } from "../../editing/newBoard";
import { TAP_SLOP } from "../../hooks/useZoom";
import { haptics } from "../../utils/haptics";
import { toPhoto } from "../../utils/viewport";
import { clearSketch, CROSSHAIR_LIFT, sketchLasso, sketchOutlines } from "./sketch";

const LONG_PRESS_MS = 400;

const pointOf = ({ x, y }) => [x, y];

/**
 * A drag of one finger. `draw(trail)` follows it and `finish(trail)` ends it; the trail lists its screen points.
 * `trail` is a ref, since the gesture can be built anew during a drag.
 */
function trailingDrag(trail, { draw, finish }) {
  function extend(event) {
    trail.current = [...trail.current, pointOf(event)];
    draw(trail.current);
  }
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin((event) => (trail.current = [pointOf(event)]))
    .onStart(extend)
    .onUpdate(extend)
    .onEnd((event, finished) => finished && finish(trail.current))
    .onFinalize(clearSketch);
}

function lassoDrag({ commands, view, trail }) {
  const finish = (points) => commands.circle(points.map((point) => toPhoto(view.get(), point)));
  return trailingDrag(trail, { draw: sketchLasso, finish }).minDistance(TAP_SLOP);
}

/** Draws a missed board. Held on a board that is already outlined, it zooms in on that one instead. */
function newBoardDrag({ drag, currentTally, commands, view, trail }) {
  const crosshairOf = (points) => [points.at(-1)[0], points.at(-1)[1] - CROSSHAIR_LIFT];
  const heldBoard = (points) => drag !== "add" && boardAt(currentTally().live, toPhoto(view.get(), points[0]));

  function outlineOf(points) {
    if (distance(points[0], points.at(-1)) < TAP_SLOP) return null;
    const inPhoto = (point) => toPhoto(view.get(), point);
    const [start, finger, crosshair] = [points[0], points.at(-1), crosshairOf(points)].map(inPhoto);
    return drawnOutline({ start, finger, crosshair }, currentTally().calibration);
  }

  function draw(points) {
    if (heldBoard(points)) return;
    if (points.length === 2) haptics.select();
    const polygon = outlineOf(points);
    sketchOutlines(polygon ? [polygon] : [], crosshairOf(points), view.get(), currentTally());
  }

  function finish(points) {
    const board = heldBoard(points);
    if (board) commands.pickBoard(board.id);
    else commands.add(outlineOf(points));
  }

  return trailingDrag(trail, { draw, finish });
}

/** The modes in which one finger draws, and it takes two to move the photo. */
export const drawsWithOneFinger = (mode) => mode.name === "cluster" || mode.name === "add";

/** What a drag of one finger edits in this state: "cluster", "add", "holdToAdd" or null. */
export function dragIn({ mode, isEditable, tally }) {
  if (drawsWithOneFinger(mode)) return mode.name;
  const canAdd = isEditable && tally.plane !== null && (mode.name === "browse" || mode.name === "board");
  return canAdd ? "holdToAdd" : null;
}

/**
 * Everything that fingers can do on the photo in the present mode.
 * `tools` = {drag (from `dragIn`), currentTally(), commands, view, trail}; `onTap` takes a screen point.
 */
export function canvasGesture(tools, zoomGesture, onTap) {
  const { drag } = tools;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((event, tapped) => tapped && event.numberOfPointers <= 1 && onTap(pointOf(event)));
  // A tap does not wait to see whether a second follows, so that a board is picked at once.
  const viewing = Gesture.Simultaneous(zoomGesture, tap);

  if (drag === "cluster") return Gesture.Race(lassoDrag(tools), viewing);
  if (drag === "add") return Gesture.Race(newBoardDrag(tools).minDistance(TAP_SLOP), viewing);
  return Gesture.Race(
    newBoardDrag(tools)
      .activateAfterLongPress(LONG_PRESS_MS)
      .enabled(drag === "holdToAdd"),
    viewing,
  );
}
