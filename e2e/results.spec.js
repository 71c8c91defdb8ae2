import { bounds } from "../core/geometry.js";
import { test } from "./support/drafts.js";
import { expect } from "./support/fixtures.js";
import { SMALL_PHONE } from "./support/phone.js";
import { centreOf, lassoAround, typeSize } from "./support/results.js";
import { bundleRows, button, dialog, expectStatus, field, tap, text } from "./support/steps.js";

test.use({ stackSettings: { standIn: true } });

const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const changing = (draft, numbers, change) =>
  draft.boards.map((board) => (numbers.includes(board.index) ? { ...board, ...change } : board));

async function widthShown(tile) {
  const [, width] = /(\d+) mm wide/.exec(await tile.getAttribute("aria-label"));
  return Number(width);
}

test.describe("looking", () => {
  test("pinch, pan and double tap move the photo, and numbers show only from 1.5 times", async ({ openDraft }) => {
    const { fingers, labels, restingBox, middleOf } = await openDraft();
    const opening = await restingBox();
    const middle = await middleOf(10);

    await fingers.pinch([180, 220], [200, 60]);
    await expect(labels).toHaveCount(0);
    const whole = await restingBox();

    // Slowly, since a pinch counts only from the first move that a busy browser gets to see.
    await fingers.pinch(middle, [60, 240], { steps: 30 });
    await expect(labels.filter({ hasText: "10 · 180" })).toHaveCount(1);
    const zoomed = await restingBox();
    expect(zoomed.width).toBeGreaterThan(2 * whole.width);

    await fingers.drag([
      [200, 250],
      [140, 200],
    ]);
    const panned = await restingBox();
    expect(panned.x).toBeLessThan(zoomed.x - 30);
    expect(panned.width).toBeCloseTo(zoomed.width, 1);

    await fingers.doubleTap(await middleOf(11));
    await expect.poll(restingBox).toEqual(opening);
  });

  for (const viewport of [SMALL_PHONE, { width: 640, height: 360 }]) {
    test(`at ${viewport.width} × ${viewport.height} the bundle fills the free area`, async ({ openDraft }) => {
      const { page, draft, onScreen, tile, legend } = await openDraft({ viewport, scene: { boards: 120 } });
      const { left, top, right, bottom } = bounds(draft.boards.flatMap((board) => board.polygon));
      const [[x, y], [farX, farY]] = await onScreen([left, top], [right, bottom]);
      expect(farX - x).toBeGreaterThan(260);
      for (const control of [legend, button(page, "Submit"), page.getByRole("tablist")]) {
        const box = await control.boundingBox();
        expect(box.x >= farX || box.y >= farY || box.y + box.height <= y).toBe(true);
      }
      await expect(tile(1)).toBeHidden();
    });
  }

  test("a tap beside a board picks it, and the list, previous and next follow", async ({ openDraft }) => {
    const { page, fingers, draft, onScreen, showTiles, tile } = await openDraft();
    await showTiles();
    const { left, right, top } = bounds(draft.boards[1].polygon);
    const [[x, y]] = await onScreen([(left + right) / 2, top]);
    await fingers.tap([x, y - 10]);
    await expect(heading(page, "Board 2")).toBeVisible();
    await expect(tile(2)).toHaveAttribute("aria-selected", "true");

    await tile(4).tap();
    await tap(page, "Next board");
    await expect(heading(page, "Board 5")).toBeVisible();
    await expect(tile(5)).toBeInViewport({ ratio: 0.9 });
  });
});

test.describe("correcting", () => {
  test("a length takes one tap, a width is typed, and both undo and redo", async ({ openDraft }) => {
    const { page, tapBoard, showTiles, tile, totals, volume } = await openDraft();
    await showTiles();
    await tapBoard(3);
    await tap(page, "2,400 mm");
    await expect(totals).toHaveText("20 pieces · 0.416 m³");

    await tap(page, "Width");
    await page.getByRole("textbox", { name: "Width" }).fill("4");
    await tap(page, "Set width");
    await expect(text(page, /^Enter a width from/)).toBeVisible();
    await page.getByRole("textbox", { name: "Width" }).fill("200");
    await tap(page, "Set width");
    await expect(tile(3)).toHaveAccessibleName("Board 3, 200 mm wide, 2,400 mm long");

    await tap(page, "Undo");
    await tap(page, "Undo");
    await expect(totals).toHaveText("20 pieces · 0.426 m³");
    await tap(page, "Redo");
    await tap(page, "Close");
    await volume.tap();
    await expect(button(page, "150 mm × 2,400 mm, 1 piece, 0.014 m³")).toBeVisible();
    await expect(button(page, "150 mm × 4,000 mm, 7 pieces, 0.160 m³")).toBeVisible();
  });

  test("a deleted board is drawn again by a long press and a drag", async ({ openDraft }) => {
    const { page, fingers, draft, tapBoard, onScreen, showTiles, tile, boardCount, stored } = await openDraft();
    await showTiles();
    await tapBoard(3);
    await tap(page, "Delete");
    await expect(boardCount).toHaveText("19 pieces");

    const { left, right, top, bottom } = bounds(draft.boards[2].polygon);
    const ends = await onScreen([left, (top + bottom) / 2], [right, (top + bottom) / 2]);
    await fingers.holdAndDrag(ends, { beforeLift: () => expect(page.getByTestId("sketch-width")).toBeVisible() });
    await expect(heading(page, "Board 3")).toBeVisible();
    await expect.poll(async () => Math.abs((await widthShown(tile(3))) - 150)).toBeLessThanOrEqual(3);

    await tap(page, "Close");
    await tap(page, "Submit");
    await expectStatus(page, "Submitted");
    const { boards, boardCount: count } = await stored();
    expect([count, boards[2].source]).toEqual([20, "manual"]);
  });

  test("dragging an end changes the width", async ({ openDraft }) => {
    const { page, fingers, draft, onScreen, showTiles, tile } = await openDraft();
    await showTiles();
    await tile(1).tap();
    const [[start], [thirtyMm]] = await onScreen([0, 0], [30 * draft.scalePxPerMm, 0]);
    const [x, y] = await centreOf(page.getByRole("img", { name: "Second end of the board" }));
    await fingers.drag([
      [x, y],
      [x + thirtyMm - start, y + 20],
    ]);
    await expect(tile(1)).toHaveAccessibleName(/ (129|130|131) mm wide/);
  });

  test("a board is split at the tapped joint, and merged again", async ({ openDraft }) => {
    const { page, fingers, draft, onScreen, showTiles, tile, totals } = await openDraft();
    await showTiles();
    const { left, top, bottom } = bounds(draft.boards[2].polygon);
    const pointAt = async (mm) => (await onScreen([left + mm * draft.scalePxPerMm, (top + bottom) / 2]))[0];
    await tile(3).tap();
    await tap(page, "Split");
    await fingers.tap(await pointAt(60));
    await expect(text(page, /^(59|60|61) mm\s+\|\s+(89|90|91) mm$/)).toBeVisible();
    await tap(page, "Split");
    await expect(totals).toHaveText("21 pieces · 0.426 m³");

    await tap(page, "Merge");
    await fingers.tap(await pointAt(80));
    await expect(totals).toHaveText("20 pieces · 0.426 m³");
    await expect(tile(3)).toHaveAccessibleName(/150 mm wide/);
  });

  test("over 500 boards, Submit waits until circled ones are deleted", async ({ openDraft }) => {
    const { page, fingers, middleOf, boardCount } = await openDraft({ scene: { boards: 501 } });
    await expect(text(page, /^More than 500 boards/)).toBeVisible();
    await expect(button(page, "Submit")).toBeDisabled();

    await tap(page, "Cluster");
    await fingers.drag(lassoAround([await middleOf(250), await middleOf(251)], 8));
    await tap(page, "Delete");
    await expect(boardCount).toHaveText(/^49\d pieces/);
    await expect(button(page, "Submit")).toBeEnabled();
  });

  test("a wrong thickness that is kept stays warned of, and is mended in the form", async ({ openDraft }) => {
    const { page, volume } = await openDraft({ form: { thicknessMm: 25 } });
    await expect(page.getByTestId("scale")).toContainText("Measured 38 mmEntered 25 mm");
    await tap(page, "Keep 25 mm");
    await expect(text(page, /^The measured thickness is far/)).toBeVisible();

    await tap(page, "Edit bundle data");
    await field(page, "Thickness").fill("38");
    await tap(page, "Done");
    await expect(volume).toHaveText("0.426 m³");
    await expect(text(page, /^The measured thickness is far/)).toBeHidden();
  });

  test("a colleague's save closes no open form, and is not put back by it", async ({ team, openDraft }) => {
    const { page, draft, stored } = await openDraft();
    await tap(page, "Edit bundle data");
    await field(page, "Notes").fill("Half a");
    await team.supervisor.edit(draft, { defaultLengthMm: 3000 });
    await expect(page.getByText("38 mm × 3,000 mm")).toBeAttached();

    await expect(field(page, "Notes")).toHaveValue("Half a");
    await tap(page, "Done");
    await tap(page, "Submit");
    await expectStatus(page, "Submitted");
    expect(await stored()).toMatchObject({ defaultLengthMm: 3000, notes: "Half a" });
  });

  test("two layers are not merged, and the parts of a typed width add up", async ({ openDraft }) => {
    const { page, tapBoard, totals } = await openDraft();
    await tap(page, "Cluster");
    for (const number of [4, 8]) await tapBoard(number);
    await tap(page, "Merge");
    await expect(text(page, "These do not lie as parts of one board.")).toBeVisible();
    await tap(page, "Close");

    await tapBoard(3);
    await tap(page, "Width");
    await typeSize(page, "201");
    await tap(page, "Set width");
    await expect(totals).toHaveText("20 pieces · 0.433 m³");
    await tap(page, "Split");
    await tap(page, "Split");
    await expect(totals).toHaveText("21 pieces · 0.433 m³");
  });
});

test.describe("keeping edits", () => {
  async function deleteFirstBoard({ page, tapBoard, boardCount }) {
    await tapBoard(1);
    await tap(page, "Delete");
    await expect(boardCount).toHaveText("19 pieces");
  }

  test("they survive a closed app, and a draft's are sent on the way out", async ({ openDraft }) => {
    const results = await openDraft();
    const { page, boardCount, stored } = results;
    await deleteFirstBoard(results);
    await page.reload();
    await expect(boardCount).toHaveText("19 pieces");
    await expect(button(page, "Undo")).toContainText("1");
    expect((await stored()).boardCount).toBe(20);

    await tap(page, "Back");
    await expect.poll(async () => (await stored()).boardCount).toBe(19);
  });

  test("offline they are kept, and Submit waits for the connection", async ({ openDraft }) => {
    const results = await openDraft();
    const { page, stored } = results;
    await page.context().setOffline(true);
    await deleteFirstBoard(results);
    await expect(button(page, "Submit")).toBeDisabled();

    await page.context().setOffline(false);
    await tap(page, "Submit");
    await expectStatus(page, "Submitted");
    expect((await stored()).boardCount).toBe(19);
  });

  test("a draft's are sent by the next sync, when it was left offline", async ({ openDraft }) => {
    const results = await openDraft();
    const { page, stored } = results;
    await page.context().setOffline(true);
    await deleteFirstBoard(results);
    await tap(page, "Back");
    await expect(button(page, "New measurement")).toBeVisible();

    await page.context().setOffline(false);
    await expect(bundleRows(page)).toContainText("19 pieces");
    await expect.poll(async () => (await stored()).boardCount).toBe(19);
  });

  test("after a conflict they are applied again on the colleague's version", async ({ team, openDraft }) => {
    const results = await openDraft();
    const { page, draft, stored, boardCount } = results;
    await deleteFirstBoard(results);
    // The colleague saves just ahead of this phone, so no sync can tell it first.
    const isTheSave = (route) => route.request().method() === "PUT";
    const theirs = { boards: changing(draft, [20], { lengthMm: 2400 }) };
    let isFirstSave = true;
    await page.route(`**/measurements/${draft.id}`, async (route) => {
      if (isTheSave(route) && isFirstSave) {
        isFirstSave = false;
        await team.supervisor.edit(draft, theirs);
      }
      await route.continue();
    });

    await tap(page, "Submit");
    await expect(text(page, "Changed by someone else — reload")).toBeVisible();
    await tap(page, "Reload");
    await tap(page, "Apply my edits again");
    await expect(boardCount).toHaveText("19 pieces");
    await tap(page, "Submit");
    await expectStatus(page, "Submitted");
    const { boards } = await stored();
    expect(boards.filter((board) => board.deleted).map((board) => board.id)).toEqual([draft.boards[0].id]);
    expect(boards.find((board) => board.id === draft.boards[19].id).lengthMm).toBe(2400);
  });

  test("those made on an older version can be discarded", async ({ team, openDraft }) => {
    const results = await openDraft();
    const { page, draft, boardCount } = results;
    await deleteFirstBoard(results);
    await team.supervisor.edit(draft, { grade: "B" });
    await page.reload();
    await tap(page, "Discard my edits");
    await button(dialog(page, "Discard your edits for good?"), "Discard my edits").tap();
    await expect(boardCount).toHaveText("20 pieces");
  });

  test("the supervisor's change to a submitted tally counts only once it is saved", async ({ team, openDraft }) => {
    const results = await openDraft({
      client: team.supervisor,
      prepare: (draft) => team.measurer.move(draft, "submitted"),
    });
    const { page, stored } = results;
    await expect(button(page, "Save")).toBeDisabled();
    await deleteFirstBoard(results);
    await tap(page, "Details and history");
    await expect(text(page, /^This phone has corrections/)).toBeVisible();
    expect((await stored()).boardCount).toBe(20);

    await tap(page, "Show the boards");
    await tap(page, "Save");
    await expect(text(page, "Edited after submission")).toBeVisible();
    expect(await stored()).toMatchObject({ status: "submitted", boardCount: 19 });
  });
});

test("a tally that may not be edited can still be looked through", async ({ team, openDraft }) => {
  const { page, tapBoard } = await openDraft({ prepare: (draft) => team.measurer.move(draft, "submitted") });
  await expect(text(page, "Submitted. You can look, but not edit.")).toBeVisible();
  await expect(button(page, "Cluster")).toBeHidden();
  await tapBoard(2);
  await expect(heading(page, "Board 2")).toBeVisible();
  await expect(button(page, "Delete")).toBeHidden();
});

test("with no boards found, the way on is a retake", async ({ openDraft }) => {
  const { page } = await openDraft({ scene: { boards: 0, markers: false } });
  await expect(text(page, "No boards found — retake with the whole end face visible")).toBeVisible();
  await expect(button(page, "Submit")).toBeDisabled();
  await tap(page, "Retake");
  await expect(button(page, "Choose a photo")).toBeVisible();
});
