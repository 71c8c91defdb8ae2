// What a finger is drawing right now. It changes with every move, so it lives outside the screen's state and only
// SketchLayer follows it.
import { create } from "zustand";
import { measureOutline } from "../../../../core/widths.js";
import { toScreen } from "../../utils/viewport";

/** How far above the finger the crosshair is, in points. */
export const CROSSHAIR_LIFT = 44;

/** `sketch` is null, {lasso} or {crosshair, outlines}, all in screen points, with the outlines' `widthsMm`. */
export const useSketchStore = create(() => ({ sketch: null }));

const showSketch = (sketch) => useSketchStore.setState({ sketch });

export const clearSketch = () => showSketch(null);

export const sketchLasso = (lasso) => showSketch({ lasso });

/** Shows outlines (photo pixels) and their widths under a crosshair (screen point). */
export function sketchOutlines(polygons, crosshair, view, { calibration, form }) {
  showSketch({
    crosshair,
    outlines: polygons.map((polygon) => polygon.map((point) => toScreen(view, point))),
    widthsMm: polygons.map((polygon) => measureOutline(polygon, calibration, form.lumberType).widthMm),
  });
}

/** How high a board of the entered thickness is, in photo pixels. */
export const boardHeightOf = ({ scalePxPerMm, form }) => scalePxPerMm * form.thicknessMm;

export const linePath = (points) => `M${points.map((point) => point.join(" ")).join("L")}`;

/** SVG path data for several closed outlines. */
export const outlinesPath = (polygons) => polygons.map((polygon) => `${linePath(polygon)}Z`).join("");

// An edit replaces few outlines, so the path of each is written once.
const paths = new WeakMap();

function pathOf({ polygon }) {
  if (!paths.has(polygon)) paths.set(polygon, outlinesPath([polygon]));
  return paths.get(polygon);
}

export const boardsPath = (boards) => boards.map(pathOf).join("");
