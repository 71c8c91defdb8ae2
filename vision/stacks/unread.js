// Whether much of the bundle's face has no outlines, or only unsure ones.
import { bounds, containsPoint } from "../../core/geometry.js";
import { sum } from "../../core/statistics.js";
import { probabilityOf } from "../looks/maps.js";
import { gapBetween } from "../outlines/nearby.js";
import { areaOf, faceOf } from "../outlines/shape.js";
import { sideOf } from "./marked.js";

// As shares of the face. With markers the total is trusted more closely, so less may be unsure.
const MOST = { unsure: 0.035, unsureWithMarkers: 0.015, bare: 0.02 };
// In thicknesses: the middle of a batten or a sticker is nearer to a board than this.
const BARE_FROM = 1.5;
// In marker sides. The boards behind a card are a guess.
const CARD = 1.5;
const PROBES_ACROSS = 16;

function bareShareOf(face, bundle) {
  const { left, top, right, bottom } = bounds(face);
  const steps = Array.from({ length: PROBES_ACROSS }, (_, i) => (i + 0.5) / PROBES_ACROSS);
  const probes = steps
    .flatMap((u) =>
      steps.map((v) => ({ centre: [left + u * (right - left), top + v * (bottom - top)], width: 0, height: 0 })),
    )
    .filter(({ centre }) => containsPoint(face, centre));
  const isBare = (probe) => bundle.every((outline) => gapBetween(outline, probe) > BARE_FROM * outline.thickness);
  return probes.filter(isBare).length / probes.length;
}

/** (the bundle's outlines, all of the look's with their odds, markers) -> whether the user should be asked. */
export function isMuchUnread(bundle, candidates, markers) {
  if (bundle.length === 0) return false;
  const face = faceOf(bundle);
  const within = candidates.filter(({ centre }) => containsPoint(face, centre));
  const onFace = markers.filter(({ corners }) => corners.every((corner) => containsPoint(face, corner)));
  const unsureWood =
    sum(within.map((outline) => areaOf([outline]) * probabilityOf(-Math.abs(outline.odds)))) +
    sum(onFace.map((marker) => (CARD * sideOf(marker)) ** 2));
  const mostUnsure = markers.length > 0 ? MOST.unsureWithMarkers : MOST.unsure;
  return unsureWood > mostUnsure * areaOf(bundle) || bareShareOf(face, bundle) > MOST.bare;
}
