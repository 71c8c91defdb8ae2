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
 * `trail` is a ref, since the gesture is built anew with each render.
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
function newBoardDrag({ state: { tally, mode }, commands, view, trail }) {
  const crosshairOf = (points) => [points.at(-1)[0], points.at(-1)[1] - CROSSHAIR_LIFT];
  const heldBoard = (points) => mode.name !== "add" && boardAt(tally.live, toPhoto(view.get(), points[0]));

  function outlineOf(points) {
    if (distance(points[0], points.at(-1)) < TAP_SLOP) return null;
    const inPhoto = (point) => toPhoto(view.get(), point);
    const [start, finger, crosshair] = [points[0], points.at(-1), crosshairOf(points)].map(inPhoto);
    return drawnOutline({ start, finger, crosshair }, tally.calibration);
  }

  function draw(points) {
    if (heldBoard(points)) return;
    if (points.length === 2) haptics.select();
    const polygon = outlineOf(points);
    sketchOutlines(polygon ? [polygon] : [], crosshairOf(points), view.get(), tally);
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

/**
 * Everything that fingers can do on the photo in the present mode.
 * `tools` = {state, commands, view, trail}; `onTap` takes a screen point.
 */
export function canvasGesture(tools, zoomGesture, onTap) {
  const { mode, isEditable, tally } = tools.state;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((event, tapped) => tapped && event.numberOfPointers <= 1 && onTap(pointOf(event)));
  // A tap does not wait to see whether a second follows, so that a board is picked at once.
  const viewing = Gesture.Simultaneous(zoomGesture, tap);

  if (mode.name === "cluster") return Gesture.Race(lassoDrag(tools), viewing);
  if (mode.name === "add") return Gesture.Race(newBoardDrag(tools).minDistance(TAP_SLOP), viewing);
  const canAdd = isEditable && tally.plane !== null && (mode.name === "browse" || mode.name === "board");
  return Gesture.Race(newBoardDrag(tools).activateAfterLongPress(LONG_PRESS_MS).enabled(canAdd), viewing);
}
