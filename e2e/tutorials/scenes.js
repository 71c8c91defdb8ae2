// What each tutorial shows: a page to film, and its scenes, named as in captions.json.
import { expect } from "@playwright/test";
import { bounds, centroid } from "../../core/geometry.js";
import { lassoAround, resultsOn } from "../support/results.js";
import { button, expectStatus, field, tap } from "../support/steps.js";

const BUNDLE = { species: "Spruce", thicknessMm: 38, defaultLengthMm: 4000, extraLengthsMm: "[3000]" };
const PAUSE_MS = 1000;
const SLOWLY = { steps: 25 };

/** Taps buttons at a pace that a viewer can follow. */
async function tapInTurn(page, ...names) {
  for (const name of names) {
    await page.waitForTimeout(PAUSE_MS);
    await tap(page, name);
  }
}

async function measuring(openApp) {
  const page = await openApp();
  await button(page, "New measurement").waitFor();
  const scenes = {
    start: () => tapInTurn(page, "New measurement"),
    async photograph() {
      await page.waitForTimeout(2 * PAUSE_MS);
      await tapInTurn(page, "Take photo", "Use photo");
    },
    async describe() {
      for (const [label, value] of Object.entries({ Species: "Spruce", Thickness: "38", "Default length": "4000" })) {
        await field(page, label).tap();
        await page.waitForTimeout(PAUSE_MS / 4);
        await field(page, label).pressSequentially(value, { delay: 120 });
      }
      await tapInTurn(page, "Analyse");
    },
    review: () => expect(page.getByTestId("volume")).toBeVisible({ timeout: 60_000 }),
    async submit() {
      await tapInTurn(page, "Submit");
      await expectStatus(page, "Submitted");
    },
  };
  return { page, scenes };
}

async function correcting(openApp, measurer) {
  const draft = await measurer.measure({ ...BUNDLE, bundleCode: "2" });
  const page = await openApp({ screen: "Results", id: draft.id });
  const { fingers, onScreen, tapBoard } = await resultsOn(page, draft);
  const { left, top, right, bottom } = bounds(draft.boards[1].polygon);
  const scenes = {
    async oneLength() {
      await tapBoard(4);
      await tapInTurn(page, "3,000 mm", "Close");
    },
    async cluster() {
      await tapInTurn(page, "Cluster");
      const middles = await onScreen(...draft.boards.slice(-3).map(({ polygon }) => centroid(polygon)));
      await fingers.drag(lassoAround(middles, 12), SLOWLY);
      await tapInTurn(page, "3,000 mm");
    },
    async remove() {
      await tapBoard(2);
      await tapInTurn(page, "Delete");
    },
    add: async () =>
      fingers.holdAndDrag(await onScreen([left + 4, (top + bottom) / 2], [right, bottom]), { steps: 70 }),
    split: () => tapInTurn(page, "Split", "Split"),
    undo: () => tapInTurn(page, "Undo"),
  };
  return { page, scenes };
}

async function sharing(openApp, measurer) {
  const bundle = await measurer.move(await measurer.measure({ ...BUNDLE, bundleCode: "3" }), "submitted");
  const page = await openApp({ screen: "Detail", id: bundle.id });
  await button(page, "Export").waitFor();
  const scenes = {
    formats: () => tapInTurn(page, "Export"),
    async report() {
      await tap(page, "PDF");
      await page.getByRole("img", { name: "Page 1" }).waitFor({ state: "attached" });
    },
    share: () => tapInTurn(page, "Back", "Share"),
    tag: () => tapInTurn(page, "Print tag", "Share ZPL file"),
  };
  return { page, scenes };
}

export const TUTORIALS = { measure: measuring, correct: correcting, share: sharing };
