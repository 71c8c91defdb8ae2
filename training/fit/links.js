// What one sighting teaches of which groups are one bundle.
import { groupBy, sum } from "../../core/statistics.js";
import { joinWhileLikely } from "../../vision/joining.js";
import { siftIntoParts } from "../../vision/search.js";
import { groupsOf, merge } from "../../vision/stacks/grouping.js";
import { linkFeatures } from "../../vision/stacks/links.js";
import { isSubject, subjectShareOf } from "./sightings.js";

// A pair counts in full when both have this many outlines. One photo's pairs say much the same, so its ayes count for no
// more than this many, and so do its noes.
const FULL = { outlines: 10, pairs: 8 };

// Of a part that straddles two bundles, neither answer is right.
const isPure = ({ outlines }) => Math.abs(subjectShareOf(outlines) - 0.5) > 0.35;

function examplesOf(...pair) {
  const owned = pair.filter(({ outlines }) => isSubject(outlines)).length;
  if (owned === 0 || !pair.every(isPure) || !pair[0].borders.has(pair[1])) return [];
  const weight = Math.min(FULL.outlines, ...pair.map(({ outlines }) => outlines.length)) / FULL.outlines;
  return [{ features: linkFeatures(...pair), isSo: owned === 2, weight }];
}

// Every pair that is weighed while the parts of each bundle are rightly joined.
function whileJoining(parts, contacts) {
  const groups = groupsOf(parts, contacts);
  const bundles = new Map(groups.map((group, i) => [group, isSubject(parts[i]) || parts[i][0].bundle]));
  const examples = new Map();
  function oddsOfOne(first, second) {
    const key = String([first, second].map((group) => [groups.indexOf(group), group.outlines.length]).sort());
    if (!examples.has(key)) examples.set(key, examplesOf(first, second));
    return bundles.get(first) === bundles.get(second) ? first.borders.get(second).length : -1;
  }
  joinWhileLikely(groups, oddsOfOne, merge);
  return [...examples.values()].flat();
}

// While joining, only strangers are left to face the whole bundle, which would teach that all such are strangers.
function againstTheRest(parts, contacts) {
  const own = parts.filter(isSubject);
  return parts.flatMap((part) =>
    examplesOf(...groupsOf([own.filter((other) => other !== part).flat(), part], contacts)),
  );
}

/** (sighting) -> its examples of the `link` judgement. */
export function linkExamples({ outlines }) {
  const { parts, contacts } = siftIntoParts(outlines);
  return [whileJoining, againstTheRest]
    .flatMap((examplesAmong) => [...groupBy(examplesAmong(parts, contacts), ({ isSo }) => isSo).values()])
    .flatMap((alike) => {
      const share = Math.min(1, FULL.pairs / sum(alike.map(({ weight }) => weight)));
      return alike.map((example) => ({ ...example, weight: share * example.weight }));
    });
}
