// Work that meets a colleague's, or a lost reply. The colleague's phone is their API client.
import { bounds } from "../core/geometry.js";
import { accepted, newEmail, PASSWORD } from "../server/test/support/client.js";
import { testPhoto } from "../server/test/support/photos.js";
import { expect, test } from "./support/fixtures.js";
import { loseNextReply, regainSignal, setAirplaneMode, untilPageIsKept } from "./support/network.js";
import { resultsOn } from "./support/results.js";
import {
  bundleRows,
  button,
  choose,
  describePhoto,
  dialog,
  emptyHome,
  expectStatus,
  fill,
  givePhoto,
  openFromMenu,
  signIn,
  tap,
  tapMore,
  text,
} from "./support/steps.js";

test.use({ stackSettings: { standIn: true } });

const drafted = (team) => team.measurer.measure({ bundleCode: "B-1" }, testPhoto());
const submitted = async (team) => team.measurer.move(await drafted(team), "submitted");
const sentBack = async (team) => team.supervisor.move(await submitted(team), "redo_requested", "Board 3 is rotten.");
const boardCountOf = async (team, bundle) => (await team.measurer.reload(bundle)).boardCount;

/** Opens the bundle's Results, loses the signal, and deletes board 2. */
async function correctOffline(openApp, team, bundle) {
  const page = await openApp(team.measurer, { screen: "Results", id: bundle.id });
  const results = await resultsOn(page, bundle);
  await untilPageIsKept(page);
  await setAirplaneMode(page, true);
  await results.tapBoard(2);
  await tap(page, "Delete");
  await expect(results.boardCount).toHaveText("19 pieces");
  return page;
}

async function changeForm(page, values) {
  await tap(page, "Edit bundle data");
  await fill(page, values);
  await tap(page, "Done");
}

async function retakeFromDetail(page) {
  await tapMore(page, "Retake");
  await givePhoto(page, testPhoto({ boards: 12 }));
  await tap(page, "Use photo");
  await expect(text(page, "Will analyse when online")).toBeVisible();
}

async function discardEdits(page) {
  await tap(page, "Discard my edits");
  await button(dialog(page, "Discard your edits for good?"), "Discard my edits").tap();
}

function splitBoard2(client, bundle) {
  const { left, right, top, bottom } = bounds(bundle.boards[1].polygon);
  const middle = Math.round((left + right) / 2);
  const part = (from, to) => ({
    id: crypto.randomUUID(),
    polygon: [from, to, to, from].map((x, corner) => [x, corner < 2 ? top : bottom]),
  });
  const boards = bundle.boards.map((board, position) => ({ ...board, deleted: position === 1 }));
  return client.edit(bundle, { boards: [...boards, part(left, middle), part(middle, right)] });
}

test.describe("unsent edits", () => {
  const MOVES = {
    retakes: ["The photo has been retaken.", (team, bundle) => team.supervisor.retake(bundle)],
    "splits that board": ["Changed by someone else.", (team, bundle) => splitBoard2(team.supervisor, bundle)],
    submits: [/^The bundle is now “Submitted”/, (team, bundle) => team.supervisor.move(bundle, "submitted")],
    deletes: [/no longer on the server/, (team, { id }) => team.supervisor.delete(`/measurements/${id}`)],
  };

  for (const [move, [reason, act]] of Object.entries(MOVES)) {
    test(`stay to be read when a colleague ${move}, until their author discards them`, async ({ openApp, team }) => {
      const bundle = await drafted(team);
      const page = await correctOffline(openApp, team, bundle);
      await tap(page, "Back");
      await act(team, bundle);
      await setAirplaneMode(page, false);
      await expect(text(page, "Your edits of B-1 did not go in")).toBeVisible();

      await page.reload();
      await expect(text(page, reason)).toBeVisible();
      await text(page, "Your edits of B-1 did not go in").locator("../..").getByRole("button").tap();
      await expect(text(page, "Board 2: Delete")).toBeVisible();
      await page.reload();
      await expect(text(page, "Board 2: Delete")).toBeVisible();
      await discardEdits(page);
      await tap(page, "Back");
      await expect(button(page, "New measurement")).toBeVisible();
      await expect(text(page, "did not go in")).toHaveCount(0);
    });
  }

  test("that still fit a colleague's version are applied at their author's word", async ({ openApp, team }) => {
    const bundle = await drafted(team);
    const page = await correctOffline(openApp, team, bundle);
    await changeForm(page, { Species: "Larch" });
    await splitBoard2(team.supervisor, bundle);
    await setAirplaneMode(page, false);
    await expect(page.getByRole("listitem")).toHaveText(["Board 2: DeleteNo longer fits", "Species: Spruce → Larch"]);
    await tap(page, "Apply those that fit, discard the rest");
    await expect
      .poll(() => team.measurer.reload(bundle), { timeout: 30_000 })
      .toMatchObject({ species: "Larch", boardCount: 21 });
  });

  test("show on Home after a restart offline, and signing out names them", async ({ openApp, team }) => {
    const page = await correctOffline(openApp, team, await drafted(team));
    await tap(page, "Back");
    await page.reload();
    await expect(bundleRows(page)).toHaveText([/19 pieces.*Unsent/]);
    await openFromMenu(page, "My account");
    await tap(page, "Sign out");
    await expect(text(page, "Your edits of 1 bundle have not been sent.")).toBeVisible();
  });

  test("of a redo request are sent while Results is open, and can still be undone", async ({ openApp, team }) => {
    const bundle = await sentBack(team);
    const page = await correctOffline(openApp, team, bundle);
    await setAirplaneMode(page, false);
    await expect.poll(() => boardCountOf(team, bundle), { timeout: 30_000 }).toBe(19);
    await tap(page, "Undo");
    await tap(page, "Submit");
    await expectStatus(page, "Submitted");
    expect(await boardCountOf(team, bundle)).toBe(20);
  });
});

test.describe("a retake that waits offline", () => {
  test("asks before it wipes what a colleague has saved meanwhile", async ({ openApp, team }) => {
    const bundle = await drafted(team);
    const page = await openApp(team.measurer, { screen: "Detail", id: bundle.id });
    await expect(text(page, "History")).toBeVisible();
    await setAirplaneMode(page, true);
    await retakeFromDetail(page);
    await splitBoard2(team.supervisor, bundle);
    await setAirplaneMode(page, false);
    await expect(text(page, "Changed by someone else")).toBeVisible();
    await expect(text(page, /Draft · 21 pieces/)).toBeVisible();
    await expect(button(page, "Discard this upload")).toBeVisible();
    expect(await boardCountOf(team, bundle)).toBe(21);

    await tap(page, "Replace it with my photo");
    await expect(button(page, "Submit")).toBeEnabled();
    expect(await boardCountOf(team, bundle)).toBe(12);
  });

  test("takes the corrected form along", async ({ openApp, team }) => {
    const bundle = await team.measurer.edit(await drafted(team), { grade: "A" });
    const page = await correctOffline(openApp, team, bundle);
    await changeForm(page, { Species: "Larch", Grade: "" });
    await tap(page, "Details and history");
    await retakeFromDetail(page);
    await setAirplaneMode(page, false);
    await expect(button(page, "Submit")).toBeEnabled();
    expect(await team.measurer.reload(bundle)).toMatchObject({ species: "Larch", grade: null, boardCount: 12 });
  });
});

test.describe("after a lost reply", () => {
  for (const losesSignal of [false, true]) {
    const when = losesSignal ? "once the signal is back" : "at once";

    for (const [action, screen, prepare, role, status] of [
      ["Submit", "Results", drafted, "measurer", "Submitted"],
      ["Lock", "Detail", submitted, "supervisor", "Locked"],
    ]) {
      test(`${action} shows ${when} that it worked`, async ({ openApp, team }) => {
        const page = await openApp(team[role], { screen, id: (await prepare(team)).id });
        await loseNextReply(page, "/status", { losesSignal });
        await tap(page, action);
        if (losesSignal) await expect(text(page, /^Offline/)).toBeVisible();
        await regainSignal(page);
        await expectStatus(page, status);
        await expect(page.getByRole("alert").filter({ visible: true })).toHaveCount(0);
      });
    }
  }

  test("Join signs the new user in, and does not call their code used", async ({ openApp, team }) => {
    const { code } = accepted(await team.supervisor.post("/team/invites"));
    const page = await openApp(null);
    await choose(page, "Join");
    await fill(page, { "Invite code": code, "Your name": "New", "E-mail address": newEmail(), Password: PASSWORD });
    await loseNextReply(page, "/auth/join", { losesSignal: true });
    await tap(page, /^Join/);
    await expect(text(page, "The server does not answer.")).toBeVisible();
    await regainSignal(page);
    await tap(page, /^Join/);
    await emptyHome(page);
  });

  test("an upload that was then discarded is named when it turns up", async ({ openApp, team }) => {
    const page = await openApp(team.measurer);
    await emptyHome(page);
    await loseNextReply(page, "/measurements", { losesSignal: true });
    await tap(page, "New measurement");
    await describePhoto(page, testPhoto());
    await tap(page, "Discard this upload");
    await expect(text(page, "It may have reached the server already")).toBeVisible();
    await tap(page, "Discard");
    await regainSignal(page);
    await expect(text(page, "The upload that you discarded had already reached the server.")).toBeVisible();
    await tap(page, "Show");
    await tap(page, "Back");
    await expect(bundleRows(page)).toHaveCount(1);
    await expect(text(page, "that you discarded")).toHaveCount(0);
  });

  test("Invite shows its one code, and no failure", async ({ openApp, team }) => {
    const page = await openApp(team.supervisor);
    await openFromMenu(page, "Team");
    await expect(page.getByTestId("member")).toHaveCount(2);
    await loseNextReply(page, "/team/invites");
    await tap(page, "Invite a measurer");
    await expect(button(page, /^Revoke/)).toBeEnabled();
    await expect(page.getByRole("alert").filter({ visible: true })).toHaveCount(0);
  });

  test("a changed password is not called wrong", async ({ openApp, team }) => {
    const page = await openApp(team.measurer);
    await openFromMenu(page, "My account");
    await tap(page, "Change password");
    await fill(page, { "Current password": PASSWORD, "New password": "rift sawn larch boards" });
    await loseNextReply(page, "/auth/password");
    await tap(page, "Save");
    await expect(text(page, "Your password is changed")).toBeVisible();
  });

  test("a support message that is sent again arrives once", async ({ openApp, team, server }) => {
    const page = await openApp(team.measurer);
    await openFromMenu(page, "Help");
    await page.getByRole("textbox").filter({ visible: true }).fill("Where do the markers go?");
    await loseNextReply(page, "/help/messages");
    await tap(page, /^Send/);
    await expect(text(page, "The server does not answer.")).toBeVisible();
    await tap(page, /^Send/);
    await expect(page.getByRole("textbox").filter({ visible: true })).toHaveValue("");
    const stored = server.app.db.selectFrom("supportMessages").selectAll().where("userId", "=", team.measurer.user.id);
    expect(await stored.execute()).toHaveLength(1);
  });
});

for (const way of ["Show the boards", "Edit"]) {
  test(`a redo request that is opened by ${way} keeps its comment in view until Submit`, async ({ openApp, team }) => {
    const page = await openApp(team.measurer, { screen: "Detail", id: (await sentBack(team)).id });
    await tap(page, way);
    await expect(button(page, "Cluster")).toBeEnabled();
    await expect(text(page, "Board 3 is rotten.")).toBeInViewport();
    await tap(page, "Submit");
    await expectStatus(page, "Submitted");
    await expect(text(page, "asks for a redo")).toHaveCount(0);
  });
}

test("a language that is chosen offline holds for that user, and for nobody else", async ({
  openApp,
  team,
  server,
}) => {
  const page = await openApp(team.measurer);
  const signOutInGerman = async () => {
    for (const name of ["Menü", "Mein Konto", "Abmelden"]) await tap(page, name);
  };
  const signInInGerman = async ({ email, password }) => {
    await fill(page, { "E-Mail-Adresse": email, Passwort: password });
    await tap(page, "Anmelden");
  };
  await emptyHome(page);
  await setAirplaneMode(page, true);
  await openFromMenu(page, "Settings");
  await choose(page, "Deutsch");
  await tap(page, "Zurück");
  await signOutInGerman();
  await button(page.getByRole("dialog"), "Abmelden").tap();
  await setAirplaneMode(page, false);

  await signInInGerman(team.supervisor);
  await openFromMenu(page, "My account");
  await tap(page, "Sign out");
  await signIn(page, team.measurer);
  await expect(button(page, "Neue Messung")).toBeVisible();
  const onServer = server.app.db.selectFrom("users").select("language").where("id", "=", team.measurer.user.id);
  await expect.poll(() => onServer.execute()).toEqual([{ language: "de" }]);
});
