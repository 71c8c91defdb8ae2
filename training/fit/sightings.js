// A sighting is one look at a labelled photo: {picture, view, truth, outlines, markers, isClose, tools}. Each outline has the `bundle` that it
// truly lies on, if any. The looks are framed by the truth, so that they do not depend on the weights that are being fitted.
import { readFile } from "node:fs/promises";
import { area, between, bounds, breadthOf, containsPoint, dot } from "../../core/geometry.js";
import { mean } from "../../core/statistics.js";
import { look } from "../../vision/looks/look.js";
import { findMarkers } from "../../vision/markers/find.js";
import { decodePicture } from "../../vision/node/decode.js";
import { resample } from "../../vision/node/tools.js";
import { findOutlines } from "../../vision/outlines/find.js";
import { longSideOf } from "../../vision/outlines/shape.js";
import { cropOf, grown, wholeOf } from "../../vision/picture/regions.js";
import { FIRST_LOOK_SIDES, framingFor } from "../../vision/search.js";
import { createRandom } from "../scenes/random.js";
import { misleadingTools } from "./misleading.js";

export const SUBJECT = 0;

/** (a sighting's outlines) -> the share of them that lie on the subject. */
export const subjectShareOf = (outlines) => mean(outlines.map(({ bundle }) => Number(bundle === SUBJECT)));

/** Whether most of them do. */
export const isSubject = (outlines) => subjectShareOf(outlines) >= 0.5;

// The scenes always frame the whole bundle, and people do not.
const CUT_EVERY = 2;
// Real light and weathering change more across one bundle than the scenes' do. These go with an outline's `colour`.
const COLOUR_DRIFTS = [0.5, 0.25, 0.05];
// In thicknesses around the bundle, so that its neighbours show.
const MARGIN = 7;
// An outline is on a board when it is as thick to the first factor, or to the second if it is all that shows of it.
const THICKNESS_RATIO = { whole: 1.6, halfHidden: 2.4 };

async function cutClose({ picture, truth }, random) {
  const { left, top, right, bottom } = bounds(truth.boards.flatMap(({ polygon }) => polygon));
  const cut = (from, to) => to + (to - from) * random.between(-0.15, 0.12);
  const wanted = { left: cut(right, left), top: cut(bottom, top), right: cut(left, right), bottom: cut(top, bottom) };
  const crop = await cropOf(picture, grown(wanted, 0, picture), (px) => px, resample);
  const moved = (label) => ({ ...label, polygon: label.polygon.map(crop.toCrop) });
  const ignore = truth.ignore.map((polygon) => polygon.map(crop.toCrop));
  return {
    picture: { ...picture, ...crop },
    truth: { boards: truth.boards.map(moved), others: truth.others.map(moved), ignore },
  };
}

const labelsOf = ({ boards, ignore, others }) =>
  [...boards, ...ignore.map((polygon) => ({ polygon })), ...others].map(({ polygon, bundle = SUBJECT }) => ({
    polygon,
    bundle,
    shape: { left: polygon, right: [] },
    thickness: breadthOf(polygon),
  }));

function bundleUnder(outline, outlines, labels) {
  const { shape, thickness } = outline;
  const isAllOf = ({ polygon, thickness: full }) =>
    longSideOf(outline) * full > 0.7 * area(polygon) &&
    !outlines.some(
      (other) =>
        other.presence > outline.presence &&
        other.thickness < full / THICKNESS_RATIO.whole &&
        containsPoint(polygon, other.centre),
    );
  const suits = (label) =>
    thickness < THICKNESS_RATIO.whole * label.thickness &&
    (label.thickness < THICKNESS_RATIO.whole * thickness ||
      (label.thickness < THICKNESS_RATIO.halfHidden * thickness && isAllOf(label)));
  const lines = [0.3, 0.7].map((down) => [shape.left, shape.right].map((side) => between(side[0], side.at(-1), down)));
  const under = [0.2, 0.5, 0.8]
    .map((along) => lines.map((ends) => between(...ends, along)))
    .flatMap(
      (probes) =>
        labels.find((label) => probes.every((probe) => containsPoint(label.polygon, probe)) && suits(label)) ?? [],
    );
  return under[1]?.bundle;
}

/** (the path of a photo's truth, its place in the set) -> Promise of its sightings: a first look and a close one, if it has boards. */
export async function sightingsOf(path, place) {
  const whole = { truth: JSON.parse(await readFile(path)) };
  if (whole.truth.boards.length === 0) return [];
  whole.picture = await decodePicture(await readFile(path.replace(/json$/, "jpg")));
  const random = createRandom(place);
  const { picture, truth } = place % CUT_EVERY === 0 ? await cutClose(whole, random) : whole;
  const drifts = COLOUR_DRIFTS.map((spread) => [random.normal(spread), random.normal(spread)]);
  const labels = labelsOf(truth);
  const markers = await findMarkers(picture);
  const tools = misleadingTools(random);
  async function sighting(framing, isClose) {
    const view = await look(picture, { ...framing, twice: false }, tools);
    const outlines = findOutlines(view, picture).map((outline, _, all) => ({
      ...outline,
      colour: outline.colour.map((level, k) => level + dot(drifts[k], outline.place)),
      bundle: bundleUnder(outline, all, labels),
    }));
    // Hundreds of sightings are held at once, and only this map is read again.
    const { columns, rows, core } = view.maps;
    return {
      picture,
      view: { ...view, maps: { columns, rows, core: core.slice() } },
      truth,
      outlines,
      markers,
      isClose,
      tools,
    };
  }
  const scale = FIRST_LOOK_SIDES[0] / Math.max(picture.width, picture.height);
  const first = await sighting({ region: wholeOf(picture), scale, turn: 0 }, false);
  const subject = labels.slice(0, truth.boards.length);
  return [first, await sighting(framingFor(subject, subject, 0, MARGIN, picture), true)];
}
