// What one sighting teaches of each fitted judgement. An example is {features, isSo, weight}.
import { between, containsPoint } from "../../core/geometry.js";
import { mean } from "../../core/statistics.js";
import { evidenceOn } from "../../vision/doubts/boards.js";
import { joinWhileLikely } from "../../vision/joining.js";
import { decideJoints } from "../../vision/joints/decide.js";
import * as tools from "../../vision/node/tools.js";
import { polygonOf } from "../../vision/outlines/shape.js";
import { boardFeatures, isKept, withBoardOdds } from "../../vision/outlines/sift.js";
import { contactsAmong } from "../../vision/stacks/contacts.js";
import { findParts } from "../../vision/stacks/find.js";
import { groupsOf, merge } from "../../vision/stacks/grouping.js";
import { linkFeatures } from "../../vision/stacks/links.js";
import { matchBoards, overlapOf } from "../score/matching.js";
import { SUBJECT } from "./sightings.js";

// A stack of this many outlines counts in full, and so does a photo with this many errors.
const FULL_STACK = 10;
const FULL_ERRORS = 8;

const sifted = (outlines) => withBoardOdds(outlines).filter(isKept);
const isSubject = (part) => mean(part.map(({ bundle }) => Number(bundle === SUBJECT))) >= 0.5;

function subjectIn({ outlines }) {
  const boards = sifted(outlines);
  return findParts(boards, contactsAmong(boards)).filter(isSubject).flat();
}

const board = ({ outlines }) =>
  boardFeatures(outlines).map((features, i) => ({ features, isSo: outlines[i].bundle !== undefined, weight: 1 }));

// Every pair that is weighed while the subject's parts, and the others, are rightly joined.
function link({ outlines }) {
  const boards = sifted(outlines);
  const contacts = contactsAmong(boards);
  const groups = groupsOf(findParts(boards, contacts), contacts);
  const own = new Set(groups.filter((group) => isSubject(group.outlines)));
  const examples = [];
  function oddsOfOne(first, second) {
    const isSo = own.has(first) === own.has(second);
    const weight = Math.min(FULL_STACK, first.outlines.length, second.outlines.length) / FULL_STACK;
    if (own.has(first) || own.has(second)) examples.push({ features: linkFeatures(first, second), isSo, weight });
    else if (first.outlines[0].bundle !== second.outlines[0].bundle) return -1;
    return isSo ? first.borders.get(second).length : -1;
  }
  joinWhileLikely(groups, oddsOfOne, merge);
  return examples;
}

// Each possible joint as it is first weighed.
async function joint(sighting) {
  if (!sighting.isClose) return [];
  const labelUnder = ({ left, right }) =>
    sighting.truth.boards.find(({ polygon }) => containsPoint(polygon, between(left.points[1], right.points[1], 0.5)));
  const examples = new Map();
  await decideJoints(subjectIn(sighting), sighting.view, sighting.picture, tools, (features, part, next) => {
    if (!examples.has(next)) {
      const labels = [part, next].map(labelUnder);
      examples.set(next, { features, isSo: labels[0] !== labels[1], weight: Number(labels.every(Boolean)) });
    }
    return 1;
  });
  return [...examples.values()];
}

async function doubt(sighting) {
  if (!sighting.isClose) return [];
  const { view, picture, truth } = sighting;
  const settled = await decideJoints(subjectIn(sighting), view, picture, tools);
  const boards = settled.map((one) => ({ ...one, polygon: polygonOf(one.shape) }));
  const { missed, extra } = matchBoards(truth, boards);
  const weight = Math.min(1, FULL_ERRORS / (missed.length + extra.length));
  return boards
    .filter((one) => !one.isCut)
    .map((one) => ({
      features: evidenceOn(one, boards, view).features,
      isSo: extra.includes(one) || missed.some((label) => overlapOf(label.polygon, one.polygon) > 0.2),
      weight,
    }));
}

/** {judgement: (sighting) -> its examples, or a Promise of them}. Each relies on the weights of those before it. */
export const EXAMPLES_OF = { board, link, joint, doubt };
