import { newEmail, newSupervisor, PASSWORD } from "../server/test/support/client.js";
import { expect, test } from "./support/fixtures.js";
import { button, choose, dialog, emptyHome, fill, openFromMenu, signIn, tap, text } from "./support/steps.js";

const member = (page, email) => page.getByTestId("member").filter({ hasText: email });

async function invite(page) {
  await tap(page, "Invite a measurer");
  return page.getByTestId("invite-code").innerText();
}

async function join(page, code, email) {
  await choose(page, "Join");
  await fill(page, { "Invite code": code, "Your name": "Colleague", "E-mail address": email, Password: PASSWORD });
  await tap(page, "Join team");
}

test("invite, join, transfer, deactivate and reactivate, with rights that change on screen", async ({
  openApp,
  server,
}) => {
  const founder = await newSupervisor(server);
  const first = await openApp(founder);
  await openFromMenu(first, "Team");
  const code = await invite(first);

  const second = await openApp(null);
  const email = newEmail("measurer");
  await join(second, ` ${code.toLowerCase()} `, email);
  await emptyHome(second);
  await tap(second, "Menu");
  await expect(text(second, "Colleague · Measurer")).toBeVisible();
  await expect(button(second, "Team")).toHaveCount(0);

  await member(first, email).tap();
  await expect(first.getByTestId("invite-code")).toHaveCount(0);
  await tap(first, "Make supervisor");
  await tap(first, "Transfer role");
  await expect(text(first, "You are now a measurer")).toBeVisible();

  await tap(second, "Team");
  await member(second, email).tap();
  await expect(text(second, "first make another user the supervisor")).toBeVisible();
  await tap(second, "Close");
  await member(second, founder.user.email).tap();
  await tap(second, "Deactivate");
  await button(dialog(second, "Deactivate Supervisor?"), "Deactivate").tap();
  await expect(member(second, founder.user.email)).toContainText("Deactivated");

  await expect(text(first, "This user has been deactivated.")).toBeVisible();
  await member(second, founder.user.email).tap();
  await tap(second, "Reactivate");
  await expect(member(second, founder.user.email)).toContainText("Active");
  await signIn(first, { email: founder.user.email, password: PASSWORD });
  await emptyHome(first);
});

test("an invite is shared with the server's address, and is useless once revoked", async ({
  openApp,
  team,
  server,
}) => {
  const supervisor = await openApp(team.supervisor, { permissions: ["clipboard-read", "clipboard-write"] });
  await openFromMenu(supervisor, "Team");
  const code = await invite(supervisor);
  await tap(supervisor, "Share");
  await expect(text(supervisor, "The invite is copied.")).toBeVisible();
  const message = await supervisor.evaluate(() => navigator.clipboard.readText());
  expect([message.includes(code), message.includes(`${server.url}/?join=${code.replace(" ", "")}`)]).toEqual([
    true,
    true,
  ]);
  await tap(supervisor, "Revoke");
  await expect(supervisor.getByTestId("invite-code")).toHaveCount(0);

  const page = await openApp(null);
  await join(page, code, newEmail());
  await expect(text(page, "This invite code is unknown, used or revoked.")).toBeVisible();
});

test("a password is changed, and only the new one signs in", async ({ openApp, team }) => {
  const page = await openApp(team.measurer);
  await openFromMenu(page, "My account");
  await tap(page, "Change password");
  await fill(page, { "Current password": "wrong", "New password": "plain sawn ash" });
  await tap(page, "Save");
  await expect(text(page, "The current password is wrong.")).toBeVisible();
  await fill(page, { "Current password": PASSWORD });
  await tap(page, "Save");
  await expect(text(page, "Your password is changed")).toBeVisible();

  await tap(page, "Sign out");
  await signIn(page, team.measurer);
  await expect(text(page, "The e-mail address or the password is wrong.")).toBeVisible();
  await signIn(page, { email: ` ${team.measurer.email.toUpperCase()} `, password: "plain sawn ash" });
  await emptyHome(page);
});

test("the server's address is changed only to one where a server answers", async ({ openApp, team, server }) => {
  const page = await openApp(null);
  await tap(page, "Server");
  await fill(page, { "Server address": `${server.url}/elsewhere` });
  await tap(page, "Connect");
  await expect(text(page, "No Lumber Measurement server answers there.")).toBeVisible();

  const sameServer = server.url.replace("127.0.0.1", "localhost");
  await fill(page, { "Server address": `${sameServer}/` });
  await tap(page, "Connect");
  await expect(text(page, sameServer)).toBeVisible();
  const request = page.waitForRequest(`${sameServer}/auth/login`);
  await signIn(page, team.measurer);
  await request;
  await emptyHome(page);
});
