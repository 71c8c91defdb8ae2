// Tests that need boards of known sizes have the stand-in analyser find them: five layers of four, 38 mm thick,
// whose widths go round 100, 120, 150, 150 and 180 mm. The first tally is 20 pieces and 0.426 m³.
import { testPhoto } from "../../server/test/support/photos.js";
import { test as base } from "./fixtures.js";
import { resultsOn } from "./results.js";

const FORM = { thicknessMm: 38, defaultLengthMm: 4000, extraLengthsMm: "[2400]" };

export const test = base.extend({
  /**
   * `openDraft({scene, form, prepare, client, viewport})` measures a scene, lets `prepare` change the draft, and opens
   * its Results.
   */
  openDraft: ({ team, openApp }, use) =>
    use(async ({ scene, form, prepare = (draft) => draft, client = team.measurer, ...phone } = {}) => {
      const draft = await prepare(await team.measurer.measure({ ...FORM, ...form }, testPhoto(scene)));
      const page = await openApp(client, { screen: "Results", id: draft.id, ...phone });
      const stored = async () => (await client.get(`/measurements/${draft.id}`)).body;
      return { page, draft, stored, ...(await resultsOn(page, draft)) };
    }),
});
