import { heldPhoto, testPhoto } from "../server/test/support/photos.js";
import { expect, test } from "./support/fixtures.js";
import { button, describePhoto, emptyHome, givePhoto, tap, text } from "./support/steps.js";

// The real model cannot be told to fail or to dawdle.
test.use({ stackSettings: { standIn: true } });

test("a failed analysis can be tried three times, and then only retaken", async ({ openApp, team }) => {
  await team.measurer.measure({}, testPhoto({ fault: "throw" }));
  const page = await openApp(team.measurer);
  await expect(text(page, "1 analysis failed")).toBeVisible();
  await tap(page, "Show");
  for (const attempt of [1, 2]) {
    await expect(text(page, `attempt ${attempt} of 3`)).toBeVisible();
    await tap(page, "Try again");
  }
  await expect(text(page, "attempt 3 of 3")).toBeVisible();
  await expect(button(page, "Try again")).toHaveCount(0);

  await tap(page, "Retake");
  await givePhoto(page, testPhoto());
  await tap(page, "Use photo");
  await expect(button(page, "Submit")).toBeEnabled();
});

test("after a minute the app says Still working, and keeps polling", async ({ openApp, team, server }) => {
  const { photo, release } = heldPhoto(server.dataDir);
  const page = await openApp(team.measurer, { onPage: (opening) => opening.clock.install() });
  await emptyHome(page);
  await tap(page, "New measurement");
  await describePhoto(page, photo);
  await expect(text(page, "Finding the boards…")).toBeVisible();
  await page.clock.fastForward(61_000);
  await expect(text(page, "Still working")).toBeVisible();
  await release();
  await expect(button(page, "Submit")).toBeEnabled();
});
