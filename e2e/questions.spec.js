import { centroid } from "../core/geometry.js";
import { test } from "./support/drafts.js";
import { expect } from "./support/fixtures.js";
import { typeSize } from "./support/results.js";
import { button, expectStatus, openFromMenu, tap, text } from "./support/steps.js";

test.use({ stackSettings: { standIn: true } });

const question = (page) => page.getByTestId("question");

async function submit({ page, stored }) {
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
  return stored();
}

const tapLeftOut = async ({ fingers, draft, onScreen }) =>
  fingers.tap((await onScreen(centroid(draft.leftOut[1].polygon)))[0]);

test.describe("stacks", () => {
  test("one that was wrongly left out is put right with one tap, and the total follows", async ({ openDraft }) => {
    const results = await openDraft({ scene: { leftOut: 8 } });
    const { page, boardCount, volume } = results;
    await expect(volume).toHaveText("0.246 m³");
    await tapLeftOut(results);
    await expect(volume).toHaveText("0.426 m³");

    await tap(page, "Undo");
    await expect(boardCount).toHaveText("12 pieces");
    await tap(page, "Redo");
    expect(await submit(results)).toMatchObject({ boardCount: 20, leftOut: [], chosenStacks: [0, 1] });
  });

  test("an unsure choice is asked about, and a tap then takes a stack in or out", async ({ openDraft }) => {
    const results = await openDraft({ scene: { leftOut: 8, choiceUnsure: true } });
    const { page, tapBoard, boardCount } = results;
    await expect(question(page)).toContainText("Are these the boards of the bundle?");
    await expect(button(page, "Submit")).toBeHidden();
    await tapLeftOut(results);
    await expect(boardCount).toHaveText("20 pieces");
    await tapBoard(1);
    await expect(boardCount).toHaveText("8 pieces");

    await tap(page, "That is the bundle");
    expect(await submit(results)).toMatchObject({ boardCount: 8, questions: [], answers: { which_boards: true } });
  });

  test("a stack that is left out and taken in again keeps its edits", async ({ openDraft }) => {
    const { page, tapBoard, totals } = await openDraft({ scene: { leftOut: 8 } });
    await tapBoard(1);
    await tap(page, "Delete");
    await tap(page, "Stacks");
    await tapBoard(2);
    await expect(totals).toHaveText(/^0 pieces/);
    await page.getByRole("checkbox", { name: "11 pieces" }).tap();
    await expect(totals).toHaveText("11 pieces · 0.231 m³");
  });

  test("when none was chosen, one is still offered", async ({ team, openDraft }) => {
    const results = await openDraft({ prepare: (draft) => team.measurer.edit(draft, { chosenStacks: [] }) });
    await expect(text(results.page, /^If the faint outlines are boards/)).toBeVisible();
    await tapLeftOut(results);
    await expect(results.boardCount).toHaveText("20 pieces");
  });
});

test.describe("the thickness", () => {
  for (const thicknessMm of [47, 32]) {
    test(`${thicknessMm} mm typed for 38 is asked about, and one tap mends it`, async ({ openDraft }) => {
      const results = await openDraft({ form: { thicknessMm } });
      await expect(question(results.page)).toContainText(
        `You entered ${thicknessMm} mm, but the boards measure 38 mm.`,
      );
      await tap(results.page, "Use 38 mm");
      await expect(results.volume).toHaveText("0.426 m³");
      expect(await submit(results)).toMatchObject({ thicknessMm: 38, questions: [] });
    });
  }

  test("a nominal one is kept, and not asked about on the next bundle", async ({ openDraft }) => {
    const form = { thicknessMm: 50.8, units: "imperial" };
    const first = await openDraft({ form });
    await tap(first.page, "Keep 2 in");
    await submit(first);
    expect(await submit(await openDraft({ form }))).toMatchObject({ thicknessMm: 50.8, questions: [] });
  });
});

test("waney boards that were entered as edged are asked about", async ({ openDraft }) => {
  const results = await openDraft({ scene: { waneMm: 20 } });
  await expect(question(results.page)).toContainText("Is the lumber type right?");
  await tap(results.page, "Switch to unedged");
  await expect(results.volume).toHaveText("0.365 m³");
  expect(await submit(results)).toMatchObject({ lumberType: "unedged", questions: [] });
});

test.describe("the scale", () => {
  test("markers printed at 94% are asked about once, and are then right", async ({ team, openDraft }) => {
    await team.measurer.put("/account/marker-side", { markerSideMm: null });
    const form = { thicknessMm: 36 };
    const first = await openDraft({ form });
    await expect(question(first.page)).toContainText("Is the black square 100 mm?");
    await tap(first.page, "Other size");
    await typeSize(first.page, "94");
    await tap(first.page, "Set size");
    const { volumeM3, boards } = await submit(first);
    expect(boards[0].widthMm).toBe(94);

    const next = await openDraft({ form });
    await expect(next.page.getByTestId("scale")).toContainText("markers 94 mm");
    expect(await submit(next)).toMatchObject({ markerSideMm: 94, volumeM3 });
  });

  test("Settings changes the markers' side, and printing markers asks again", async ({ team, openApp, openDraft }) => {
    const page = await openApp(team.measurer);
    const account = async () => (await team.measurer.get("/account")).body;
    await openFromMenu(page, "Settings");
    await tap(page, "Side of the black square");
    await typeSize(page, "98,5");
    await tap(page, "Set size");
    await expect(text(page, "98.5 mm")).toBeVisible();

    await tap(page, "Back");
    await openFromMenu(page, "Help");
    await page.getByRole("button", { name: /A4/ }).tap();
    await expect.poll(account).toMatchObject({ markerSideMm: 98.5, markerSideConfirmed: false });

    const results = await openDraft();
    await tap(results.page, "Yes, 98.5 mm");
    await submit(results);
    expect((await account()).markerSideConfirmed).toBe(true);
  });

  test("markers that disagree are settled by taping a board", async ({ openDraft }) => {
    const results = await openDraft({ scene: { markerWarnings: ["markers_disagree"] } });
    const { page, tapBoard } = results;
    await expect(question(page)).toContainText("The two markers disagree.");
    await tap(page, "Tape a board");
    await tapBoard(5);
    await typeSize(page, "18");
    await tap(page, "Make this the scale");
    await expect(text(page, /^This width is too far/)).toBeVisible();
    await typeSize(page, "189");
    await tap(page, "Make this the scale");

    await page.getByTestId("scale").tap();
    await expect(text(page, /widths would read 4\.8% too narrow/)).toBeVisible();
    await tap(page, "Close");
    const { boards, questions } = await submit(results);
    expect([boards[0].widthMm, boards[1].widthMm, questions]).toEqual([105, 126, []]);
  });

  test("without markers, a taped board replaces a nominal thickness as the scale", async ({ openDraft }) => {
    const results = await openDraft({ scene: { markers: false }, form: { thicknessMm: 50 } });
    await results.tapBoard(5);
    await tap(results.page, "Width");
    await typeSize(results.page, "180");
    await tap(results.page, "Make this the scale");
    const { boards, measuredThicknessMm } = await submit(results);
    expect([boards[0].widthMm, measuredThicknessMm]).toEqual([100, 38]);
  });
});

test("a draft with an open question is not submitted from Detail without being asked", async ({ openDraft }) => {
  const { page } = await openDraft({ form: { thicknessMm: 47 } });
  await tap(page, "Details and history");
  await tap(page, "Submit");
  await expect(question(page)).toBeVisible();
});

test("choices and answers whose save lost its reply are no conflict, and can still be undone", async ({
  openDraft,
}) => {
  const results = await openDraft({ scene: { leftOut: 8, choiceUnsure: true }, form: { thicknessMm: 47 } });
  const { page, draft, stored } = results;
  await tapLeftOut(results);
  for (const answer of ["That is the bundle", "Use 38 mm"]) await tap(page, answer);
  await page.route(`**/measurements/${draft.id}`, async (route) => {
    if (route.request().method() !== "PUT") return route.continue();
    await route.fetch();
    return route.abort();
  });
  await tap(page, "Submit");
  await expect.poll(stored).toMatchObject({ boardCount: 20, thicknessMm: 38, questions: [] });

  await page.unrouteAll({ behavior: "wait" });
  await page.reload();
  await tap(page, "Undo");
  await tap(page, "Keep 47 mm");
  expect(await submit(results)).toMatchObject({ boardCount: 20, thicknessMm: 47, questions: [] });
});
