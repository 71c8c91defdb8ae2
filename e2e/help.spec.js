import { expect, test } from "./support/fixtures.js";
import { button, emptyHome, field, fill, tap, text } from "./support/steps.js";

async function openHelp(openApp, client) {
  const page = await openApp(client);
  await emptyHome(page);
  await tap(page, "Help");
  return page;
}

test("the answers are there offline, and the rest says that it needs a connection", async ({ team, openApp }) => {
  const page = await openHelp(openApp, team.measurer);
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "How is the width of unedged boards taken?" }).tap();
  await expect(text(page, /mean of the upper and the lower face/)).toBeVisible();
  await expect(button(page, "Measure a bundle")).toBeDisabled();
});

test("the marker sheets open in the viewer", async ({ team, openApp }) => {
  const page = await openHelp(openApp, team.measurer);
  await tap(page, "Print on A4");
  await expect(page.getByRole("img", { name: "Page 2" })).toBeAttached();
});

test("a tutorial plays, with captions in the user's language", async ({ team, openApp }) => {
  const page = await openApp(team.measurer, { locale: "de-DE" });
  await tap(page, "Hilfe");
  await tap(page, "Ein Paket messen");
  await expect(page.getByTestId("caption")).toContainText("Neue Messung");
  await expect(page.getByTestId("caption")).toContainText("Marker");
});

test("a message to support is sent with the user's language", async ({ team, openApp }) => {
  const page = await openHelp(openApp, team.measurer);
  await tap(page, "Send");
  await expect(text(page, /^Write a message/)).toBeVisible();

  await fill(page, { "Your message": "The marker got wet." });
  const [request] = await Promise.all([page.waitForRequest("**/help/messages"), tap(page, "Send")]);
  expect(request.postDataJSON()).toEqual({ id: expect.any(String), message: "The marker got wet.", language: "en" });
  await expect(text(page, "Your message was sent.")).toBeVisible();
});

test("an unsent message is not lost to Back without a question", async ({ team, openApp }) => {
  const page = await openHelp(openApp, team.measurer);
  await fill(page, { "Your message": "Half a thought" });
  await tap(page, "Back");
  await tap(page, "Keep editing");
  await expect(field(page, "Your message")).toHaveValue("Half a thought");
});
