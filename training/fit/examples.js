// What one sighting teaches of each fitted judgement. An example is {features, isSo, weight}.
import { between, containsPoint } from "../../core/geometry.js";
import { groupBy } from "../../core/statistics.js";
import { evidenceOn } from "../../vision/doubts/boards.js";
import { decideJoints } from "../../vision/joints/decide.js";
import { polygonOf } from "../../vision/outlines/shape.js";
import { featuresAmong } from "../../vision/outlines/company.js";
import { readOutlines } from "../../vision/search.js";
import { settleMembers, weighedOf } from "../../vision/stacks/members.js";
import { matchBoards, overlapOf } from "../score/matching.js";
import { linkExamples } from "./links.js";
import { isSubject, SUBJECT } from "./sightings.js";

// A stack of this many outlines counts in full, and so does a photo with this many errors.
const FULL_STACK = 10;
const FULL_ERRORS = 8;
// The scenes have far more cracks and strokes than an ordinary bundle, so a true joint counts for more.
const JOINT_WEIGHT = 1.6;

function subjectIn({ outlines, markers }) {
  const reading = readOutlines(outlines, markers);
  return settleMembers({ ...reading, chosen: reading.stacks.filter(isSubject) }, markers).chosen.flat();
}

const board = ({ outlines }) =>
  outlines
    .map(featuresAmong(outlines))
    .map((features, i) => ({ features, isSo: outlines[i].bundle !== undefined, weight: 1 }));

// Unless markers say otherwise, a whole neighbour that was chosen is not this judgement's mistake.
function member({ outlines, markers, isClose }) {
  if (!isClose) return [];
  const reading = readOutlines(outlines, markers);
  const chosen = reading.chosen.flat();
  const wholes = [...groupBy(chosen, ({ bundle }) => bundle)]
    .filter(([bundle, { length }]) => bundle !== undefined && length >= Math.min(FULL_STACK, chosen.length / 2))
    .map(([bundle]) => bundle);
  const meant = markers.length > 1 && wholes.includes(SUBJECT) ? [SUBJECT] : wholes;
  return weighedOf(reading, markers).map(({ outline, features }) => ({
    features,
    isSo: meant.includes(outline.bundle),
    weight: 1,
  }));
}

// Each possible joint as it is last weighed, when the networks alone decide.
async function joint(sighting) {
  if (!sighting.isClose) return [];
  const { view, picture, truth, tools } = sighting;
  const labelUnder = ({ left, right }) =>
    truth.boards.find(({ polygon }) => containsPoint(polygon, between(left.points[1], right.points[1], 0.5)));
  const examples = new Map();
  await decideJoints(subjectIn(sighting), view, picture, tools, (features, part, next) => {
    const labels = [part, next].map(labelUnder);
    const isSo = labels[0] !== labels[1];
    if (labels.every(Boolean)) examples.set(next, { features, isSo, weight: isSo ? JOINT_WEIGHT : 1 });
    return features.strip + features.look;
  });
  return [...examples.values()];
}

async function doubt(sighting) {
  if (!sighting.isClose) return [];
  const { view, picture, truth, tools } = sighting;
  const settled = await decideJoints(subjectIn(sighting), view, picture, tools);
  const boards = settled.map((one) => ({ ...one, polygon: polygonOf(one.shape) }));
  const { missed, extra } = matchBoards(truth, boards);
  const weight = Math.min(1, FULL_ERRORS / (missed.length + extra.length));
  const isWrong = (one) => extra.includes(one) || missed.some((label) => overlapOf(label.polygon, one.polygon) > 0.2);
  return evidenceOn(boards, view).flatMap(({ features }, i) =>
    boards[i].isCut ? [] : { features, isSo: isWrong(boards[i]), weight },
  );
}

/** {judgement: (sighting) -> its examples, or a Promise of them}. Each relies on the weights of those before it. */
export const EXAMPLES_OF = { board, link: linkExamples, member, joint, doubt };
