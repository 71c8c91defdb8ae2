import { useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { bounds } from "../../../../core/geometry.js";
import { choosesStacks } from "../../editing/commands";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useZoom } from "../../hooks/useZoom";
import { TOUCH } from "../../theme";
import { encloses, padRect, photoRectIn } from "../../utils/viewport";
import { boardHeightOf } from "./sketch";
import { drawsWithOneFinger } from "./toolGestures";

const LABELS_FROM_ZOOM = 1.5;
// On boards lower than this, in points, numbers would be unreadable and cover each other.
const MIN_LABELLED_HEIGHT = 8;
const BUNDLE_MARGIN = 0.04;
// A close-up makes a board this many points high, unless it would then be too wide to show with its neighbours.
const CLOSE_UP_HEIGHT = 44;
const CLOSE_UP_MARGIN = 0.35;
// Outlines are drawn this many screen widths beyond each edge, to be there when the photo is dragged.
const OVERSCAN = 0.45;

function withMargin(rect, share) {
  const margin = share * Math.max(rect.right - rect.left, rect.bottom - rect.top);
  return padRect(rect, margin, margin);
}

const bundleRect = (boards) =>
  boards.length > 0 ? withMargin(bounds(boards.flatMap((board) => board.polygon)), BUNDLE_MARGIN) : undefined;

/** What the photo opens on: the bundle, or every stack while they are being chosen. An edit of boards leaves it alone. */
function useHome({ live, leftOut, chosenIds }, showsAll) {
  const key = showsAll ? "all" : String(chosenIds);
  const [home, setHome] = useState(null);
  if (home?.key === key) return home.rect;
  const rect = bundleRect(showsAll ? [...live, ...leftOut] : live);
  setHome({ key, rect });
  return rect;
}

/**
 * The zoom of the Results photo: it opens on the bundle, and brings the board of each `reveal` into view.
 * Adds to `useZoom` the `area` of the photo to draw outlines for, and `labelArea` (null while numbers are hidden).
 */
export function useCanvasView({ measurement, state, frame, reveal }) {
  const { tally, mode, selection } = state;
  const { photoWidth, photoHeight } = measurement;
  const { width, height } = useWindowDimensions();
  const home = useHome(tally, choosesStacks(state) || tally.boardCount === 0);
  const zoom = useZoom({ photoWidth, photoHeight, frame, home, oneFingerIsTaken: drawsWithOneFinger(mode) });
  const { view, restingView, photo, wholeScale, show } = zoom;
  const boardHeightPx = boardHeightOf(tally);

  const aim = useStableCallback(() => {
    const board = selection.find(({ id }) => id === reveal?.boardId);
    if (!board) return show(home ?? photo);
    const rect = bounds(board.polygon);
    const closeUpScale = CLOSE_UP_HEIGHT / boardHeightPx;
    if (reveal.closeUp) return show(withMargin(rect, CLOSE_UP_MARGIN), closeUpScale);
    if (!encloses(photoRectIn(view.get(), frame, photo), rect)) show(rect, view.get().scale);
  });
  // A banner that comes or goes changes the frame too, but must not move the photo under the user's finger.
  // `cause` changes only when the user unfolds the list or answers a question.
  useEffect(() => void aim(), [aim, reveal, home, frame.cause, frame.right]);

  const areas = useMemo(() => {
    const around = (margin) =>
      photoRectIn(restingView, padRect({ left: 0, top: 0, right: width, bottom: height }, margin, margin), photo);
    const showsLabels =
      restingView.scale >= Math.max(LABELS_FROM_ZOOM * wholeScale, MIN_LABELLED_HEIGHT / boardHeightPx);
    return {
      area: around(OVERSCAN * width),
      labelArea: showsLabels ? photoRectIn(restingView, padRect(frame, TOUCH, 2 * TOUCH), photo) : null,
    };
  }, [restingView, width, height, photo, frame, wholeScale, boardHeightPx]);

  return { ...zoom, ...areas };
}
