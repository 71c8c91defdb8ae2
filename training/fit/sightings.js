// A sighting is one look at a labelled photo: {picture, view, truth, outlines, isClose}. Each outline has the `bundle` that it
// truly lies on, if any. The looks are framed by the truth, so that they do not depend on the weights that are being fitted.
import { readFile } from "node:fs/promises";
import { between, bounds, breadthOf, containsPoint, dot } from "../../core/geometry.js";
import { look } from "../../vision/looks/look.js";
import { decodePicture } from "../../vision/node/decode.js";
import * as tools from "../../vision/node/tools.js";
import { findOutlines } from "../../vision/outlines/find.js";
import { middleOf } from "../../vision/outlines/shape.js";
import { cropOf, grown, wholeOf } from "../../vision/picture/regions.js";
import { FIRST_LOOK_SIDES, framingFor } from "../../vision/search.js";
import { createRandom } from "../scenes/random.js";

export const SUBJECT = 0;
// The scenes always frame the whole bundle, and people do not.
const CUT_EVERY = 2;
// Real light and weathering change more across one bundle than the scenes' do. These go with an outline's `colour`.
const COLOUR_DRIFTS = [0.5, 0.25, 0.05];
// In thicknesses around the bundle, so that its neighbours show.
const MARGIN = 7;
// An outline is on a board when it is as thick to this factor.
const THICKNESS_RATIO = 1.6;

async function cutClose({ picture, truth }, random) {
  const { left, top, right, bottom } = bounds(truth.boards.flatMap(({ polygon }) => polygon));
  const cut = (from, to) => to + (to - from) * random.between(-0.15, 0.12);
  const wanted = { left: cut(right, left), top: cut(bottom, top), right: cut(left, right), bottom: cut(top, bottom) };
  const crop = await cropOf(picture, grown(wanted, 0, picture), (px) => px, tools.resample);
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

function bundleUnder({ shape, thickness }, labels) {
  const alike = labels.filter((label) => Math.abs(Math.log(label.thickness / thickness)) < Math.log(THICKNESS_RATIO));
  const under = [0.2, 0.5, 0.8]
    .map((share) => between(middleOf(shape.left), middleOf(shape.right), share))
    .flatMap((probe) => alike.find(({ polygon }) => containsPoint(polygon, probe)) ?? []);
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
  async function sighting(framing, isClose) {
    const view = await look(picture, framing, tools);
    const outlines = findOutlines(view, picture).map((outline) => ({
      ...outline,
      colour: outline.colour.map((level, k) => level + dot(drifts[k], outline.place)),
      bundle: bundleUnder(outline, labels),
    }));
    return { picture, view, truth, outlines, isClose };
  }
  const scale = FIRST_LOOK_SIDES[0] / Math.max(picture.width, picture.height);
  const first = await sighting({ region: wholeOf(picture), scale, turn: 0 }, false);
  const subject = labels.slice(0, truth.boards.length);
  return [first, await sighting(framingFor(subject, subject, 0, MARGIN, picture), true)];
}
