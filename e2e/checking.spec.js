import { test } from "./support/drafts.js";
import { expect } from "./support/fixtures.js";
import { lassoAround, typeSize } from "./support/results.js";
import { button, expectStatus, tap, text } from "./support/steps.js";

test.use({ stackSettings: { standIn: true } });

const cards = (page) => page.getByTestId("doubt");

test("twenty doubts of which three are real take five taps", async ({ openDraft }) => {
  const widths = Object.fromEntries(Array.from({ length: 17 }, (_, i) => [i + 12, "width"]));
  const scene = { boards: 32, gaps: [9], doubts: { 2: "maybe_two", 5: "maybe_none", ...widths } };
  const { page, stored } = await openDraft({ scene });

  await tap(page, "Check these (20)");
  await button(cards(page).nth(0), "Add it").tap();
  await button(cards(page).nth(1), "Split").tap();
  await button(cards(page).nth(2), "Delete").tap();
  await tap(page, "The rest look right");

  await expect(text(page, "All boards are checked")).toBeVisible();
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
  expect(await stored()).toMatchObject({ boardCount: 32, doubtCount: 0, handEditCount: 5 });
});

test("a tap on a crop's joint splits there, and can be undone on the sheet", async ({ openDraft }) => {
  const { page, showTiles, tile } = await openDraft({ scene: { doubts: { 4: "maybe_two" }, gaps: [7] } });
  await tap(page, "Check these (2)");
  await tap(page, "Split");
  await button(cards(page).nth(1), "Undo").tap();
  const { width, height } = await page.getByTestId("crop").boundingBox();
  await page.getByTestId("crop").tap({ position: { x: width / 2 - 40, y: height / 2 } });
  await tap(page, "Empty");
  await tap(page, "Done");

  await showTiles();
  await expect(tile(5)).toHaveAccessibleName(/^Board 5, [56]\d mm wide/);
  await expect(page.getByRole("button", { name: /^Check these/ })).toBeHidden();
});

test("one width is given to a cluster, or to all", async ({ openDraft }) => {
  const { page, fingers, tapBoard, middleOf, volume } = await openDraft();
  await tap(page, "Cluster");
  await fingers.drag(lassoAround([await middleOf(1), await middleOf(2)], 8));
  await tap(page, "Width");
  await typeSize(page, "160");
  await tap(page, "Set width");
  await expect(volume).toHaveText("0.441 m³");

  await tapBoard(3);
  await tap(page, "Width");
  await tap(page, "Make this the width of all");
  await expect(volume).toHaveText("0.456 m³");
  await tap(page, "Undo");
  await expect(volume).toHaveText("0.441 m³");
});
