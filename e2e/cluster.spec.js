import { centroid } from "../core/geometry.js";
import { sum } from "../core/statistics.js";
import { formatAmount } from "../core/tally-text.js";
import { expect, test } from "./support/fixtures.js";
import { SMALL_PHONE } from "./support/phone.js";
import { centreOf, lassoAround, resultsOn } from "./support/results.js";
import { button, expectStatus, fill, tap } from "./support/steps.js";

test("check 3: five circled boards take 3,000 mm, and the total follows", async ({ team, openApp }) => {
  const draft = await team.measurer.measure({ thicknessMm: 38, defaultLengthMm: 4000 });
  const leftmost = draft.boards.toSorted((a, b) => centroid(a.polygon)[0] - centroid(b.polygon)[0]).slice(0, 5);
  const lengthOf = (board) => (leftmost.includes(board) ? 3000 : 4000);
  const volumeM3 = sum(draft.boards.map((board) => board.widthMm * 38 * lengthOf(board))) / 1e9;
  const page = await openApp(team.measurer, { screen: "Results", id: draft.id });
  const results = await resultsOn(page, draft);

  const [x, y] = await centreOf(button(page, "Cluster"));
  expect(x).toBeLessThan(0.2 * SMALL_PHONE.width);
  expect(y).toBeGreaterThan(0.9 * SMALL_PHONE.height);
  await tap(page, "Cluster");
  await results.fingers.drag(
    lassoAround(await results.onScreen(...leftmost.map(({ polygon }) => centroid(polygon))), 10),
  );
  await expect(page.getByRole("heading", { name: "5 boards circled" })).toBeVisible();
  await tap(page, "Other length");
  await fill(page, { Length: "3,000" });
  await tap(page, "Set length");

  await expect(results.legend).toContainText("3,000 mm × 5");
  await results.showTiles();
  await expect(results.tile(1)).toHaveAccessibleName(/3,000 mm long/);
  await expect(results.volume).toHaveText(formatAmount({ volumeM3 }, "metric", "en"));

  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
  const { body: submitted } = await team.measurer.get(`/measurements/${draft.id}`);
  expect(submitted.boards.map((board) => board.lengthMm)).toEqual(draft.boards.map(lengthOf));
  expect(submitted.volumeM3).toBeCloseTo(volumeM3, 6);
});
