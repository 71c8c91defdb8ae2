import { scan } from "../core/test/print-tag.js";
import { accepted, newEmail, PASSWORD } from "../server/test/support/client.js";
import { expect, test } from "./support/fixtures.js";
import { loseNextReply, regainSignal } from "./support/network.js";
import { button, dialog, emptyHome, field, fill, openFromMenu, tap, text } from "./support/steps.js";

test.use({ stackSettings: { standIn: true, allowPrivateWebhooks: true } });

const member = (page, email) => page.getByTestId("member").filter({ hasText: email });
const log = (page) => page.getByTestId("team-event");

test("a new invite comes into view, and its QR code opens Join with all filled in", async ({ openApp, team }) => {
  accepted(await team.supervisor.post("/team/invites"));
  const supervisor = await openApp(team.supervisor);
  await openFromMenu(supervisor, "Team");
  await log(supervisor).last().scrollIntoViewIfNeeded();
  await tap(supervisor, "Invite a measurer");
  await expect(supervisor.getByTestId("invite-code")).toHaveCount(2);
  await expect(supervisor.getByTestId("invite-qr")).toBeInViewport({ ratio: 1 });
  const [{ text: link }] = await scan(await supervisor.screenshot());

  const page = await openApp(null, { url: link });
  const code = await supervisor.getByTestId("invite-code").first().innerText();
  await expect(field(page, "Invite code")).toHaveValue(code.replace(" ", ""));
  await fill(page, { "Your name": "Colleague", "E-mail address": newEmail(), Password: "password" });
  await tap(page, "Join team");
  await expect(text(page, "This password is too easy to guess.")).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await tap(page, "Join team");
  await emptyHome(page);
  await expect(log(supervisor).first()).toContainText(/Joined: Colleague.*invited by Supervisor/);
});

test("a measurer who forgot their password sets a new one with the supervisor's code", async ({ openApp, team }) => {
  const supervisor = await openApp(team.supervisor);
  await openFromMenu(supervisor, "Team");
  await member(supervisor, team.measurer.email).tap();
  await tap(supervisor, "Reset password");
  const code = await supervisor.getByTestId("reset-code").innerText();

  const page = await openApp(null);
  await tap(page, "Forgotten your password?");
  await fill(page, { "E-mail address": team.measurer.email, "Reset code": code, "New password": "rift sawn larch" });
  await tap(page, "Set password and sign in");
  await emptyHome(page);
  await tap(supervisor, "Close");
  await expect(log(supervisor).first()).toContainText("Password set with a code: Measurer");
});

test("when a former supervisor is deactivated, their key is to be replaced, and the log tells it all", async ({
  openApp,
  team,
}) => {
  for (let turn = 0; turn < 3; turn++) accepted(await team.supervisor.post("/integration/key"));
  accepted(await team.supervisor.post("/team/transfer", { userId: team.measurer.user.id }));
  const page = await openApp(team.measurer);
  await openFromMenu(page, "Team");
  await member(page, team.supervisor.email).tap();
  await tap(page, "Deactivate");
  await button(dialog(page, "Deactivate Supervisor?"), "Deactivate").tap();
  await expect(text(page, "a former supervisor may know it: Supervisor.")).toBeInViewport();

  await tap(page, "Show earlier");
  await expect(log(page)).toHaveText([
    /Deactivated: Supervisor.*by Measurer/,
    /New supervisor: Measurer.*by Supervisor/,
    ...Array(3).fill(/API key generated/),
    /Joined: Measurer/,
    /Account created: Supervisor/,
  ]);

  await tap(page, "Show");
  await tap(page, "Generate");
  await button(dialog(page, "Replace the key?"), "Generate").tap();
  await expect(page.getByTestId("api-key")).toBeVisible();
  await expect(text(page, "Replace the API key")).toHaveCount(0);
});

test("Integration shows a refresh that failed, and sends waiting calls on request", async ({
  openApp,
  team,
  server,
}) => {
  accepted(await team.supervisor.put("/integration/webhook", { url: `${server.url}/no-receiver` }));
  await team.measurer.move(await team.measurer.measure(), "submitted");
  const page = await openApp(team.supervisor, { serviceWorkers: "block" });
  await openFromMenu(page, "Integration");
  const [retry] = await Promise.all([page.waitForRequest("**/webhook"), tap(page, "Send waiting calls now")]);
  expect(retry.postDataJSON()).toEqual({ url: `${server.url}/no-receiver` });

  await page.route("**/integration", (route) => route.fulfill({ status: 503, json: { code: "unavailable" } }));
  await tap(page, "Refresh");
  await expect(text(page, "The server is busy.")).toBeVisible();
});

test.describe("after a lost reply", () => {
  test("a new key is said to be lost, and a revoked one to be gone", async ({ openApp, team }) => {
    accepted(await team.supervisor.post("/integration/key"));
    const page = await openApp(team.supervisor);
    await openFromMenu(page, "Integration");
    await tap(page, "Generate");
    await loseNextReply(page, "/integration/key", { losesSignal: true });
    await button(dialog(page, "Replace the key?"), "Generate").tap();
    await expect(text(page, "The server does not answer.")).toBeVisible();
    await regainSignal(page);
    await expect(text(page, "A new key was made, but it did not reach this phone.")).toBeVisible();
    await expect(text(page, "The server does not answer.")).toHaveCount(0);

    await loseNextReply(page, "/integration/key");
    await tap(page, "Revoke");
    await button(dialog(page, "Revoke the key?"), "Revoke").tap();
    await expect(button(page, "Revoke")).toHaveCount(0);
    await expect(button(page, "Generate")).toBeEnabled();
    await expect(text(page, /does not answer|did not reach/)).toHaveCount(0);
  });

  test("a reset code can be asked for again, and signs in although it was used unheard", async ({ openApp, team }) => {
    const supervisor = await openApp(team.supervisor);
    await openFromMenu(supervisor, "Team");
    await member(supervisor, team.measurer.email).tap();
    await loseNextReply(supervisor, "/reset-code");
    await tap(supervisor, "Reset password");
    await expect(text(supervisor, "The server does not answer.")).toBeVisible();
    await tap(supervisor, "Reset password");
    const code = await supervisor.getByTestId("reset-code").innerText();

    const page = await openApp(null);
    await tap(page, "Forgotten your password?");
    await fill(page, { "E-mail address": team.measurer.email, "Reset code": code, "New password": "rift sawn larch" });
    await loseNextReply(page, "/auth/reset", { losesSignal: true });
    await tap(page, "Set password and sign in");
    await expect(text(page, "The server does not answer.")).toBeVisible();
    await regainSignal(page);
    await tap(page, "Set password and sign in");
    await emptyHome(page);
  });
});
