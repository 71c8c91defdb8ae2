import assert from "node:assert/strict";
import { test } from "node:test";
import { mean } from "../../../core/statistics.js";
import { oddsFrom } from "../../../vision/fitted.js";
import { probabilityOf } from "../../../vision/looks/maps.js";
import { WEIGHTS } from "../../../vision/model/weights.js";
import { createRandom } from "../../scenes/random.js";
import { fitJudge } from "../judge.js";

test("a fitted judgement gives the true chances of a rule that no straight line can, whatever its features' units", () => {
  const random = createRandom(3);
  const chanceOf = ({ mm, share }) => probabilityOf(4 - Math.abs(mm - 500) / 25 - 3 * share);
  const examples = Array.from({ length: 20_000 }, () => {
    const features = { mm: random.between(300, 700), share: random.between(0, 1), constant: 7 };
    return { features, isSo: random.chance(chanceOf(features)), weight: 1 };
  });
  WEIGHTS.trial = fitJudge(examples);
  const misses = examples.map(({ features }) => probabilityOf(oddsFrom("trial", features)) - chanceOf(features));
  assert.ok(mean(misses.map(Math.abs)) < 0.02);
});
