import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { deactivate, transferSupervision } from "../team/members.js";
import { accepted, assertRefused, newEmail, newSupervisor, PASSWORD, signIn } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { raceAtTheLock } from "./support/race.js";

const server = useServer();
const join = (code, email = newEmail()) => server.client().post("/auth/join", { code, email, password: PASSWORD });
const invite = async (supervisor) => accepted(await supervisor.post("/team/invites"));
const teamOf = async (supervisor) => accepted(await supervisor.get("/team"));
const roleOf = async (client) => accepted(await client.get("/me")).role;
const transfer = (from, to) => from.post("/team/transfer", { userId: to.user.id });
const setState = (supervisor, action, { user }) => supervisor.post(`/team/users/${user.id}/${action}`);
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

describe("invites", () => {
  test("a code has 8 characters that cannot be confused, and lasts 7 days", async () => {
    const supervisor = await newSupervisor(server);
    const made = await invite(supervisor);
    assert.match(made.code, /^[^0O1IL2Z5S8Ba-z\W]{8}$/);
    assert.equal(Date.parse(made.expiresAt) - Date.parse(made.createdAt), 7 * 24 * 3600 * 1000);
    assert.deepEqual((await teamOf(supervisor)).invites, [made]);
  });

  test("a code, however it is typed, lets one measurer in", async () => {
    const supervisor = await newSupervisor(server);
    const { code } = await invite(supervisor);
    const { user } = accepted(await join(` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)} `));
    assert.deepEqual([user.accountId, user.role], [supervisor.user.accountId, "measurer"]);
    assert.deepEqual(await teamOf(supervisor), { users: [supervisor.user, user], invites: [] });
    assertRefused(await join(code), 422, "invite_invalid", "code");
  });

  test("an expired code is refused as such, and is no longer listed", async () => {
    const supervisor = await newSupervisor(server);
    const { code } = await invite(supervisor);
    await server.db
      .updateTable("invites")
      .set({ expiresAt: new Date().toISOString() })
      .where("code", "=", code)
      .execute();
    assertRefused(await join(code), 422, "invite_expired", "code");
    assert.deepEqual((await teamOf(supervisor)).invites, []);
  });

  test("a revoked code lets no one in", async () => {
    const supervisor = await newSupervisor(server);
    const { code } = await invite(supervisor);
    assert.deepEqual(accepted(await supervisor.delete(`/team/invites/${code}`)).invites, []);
    assertRefused(await join(code), 422, "invite_invalid");
  });

  test("revoking a code that has been used is refused", async () => {
    const supervisor = await newSupervisor(server);
    const { code } = await invite(supervisor);
    accepted(await join(code));
    assertRefused(await supervisor.delete(`/team/invites/${code}`), 404, "not_found");
  });

  test("a join that fails does not use the code up", async () => {
    const supervisor = await newSupervisor(server);
    const { code } = await invite(supervisor);
    assertRefused(await join(code, supervisor.user.email), 409, "email_taken");
    accepted(await join(code));
  });
});

describe("deactivation", () => {
  test("holds from the next request, and bars signing in", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const { users } = accepted(await setState(supervisor, "deactivate", measurer));
    assert.deepEqual(users, [supervisor.user, { ...measurer.user, active: false }]);

    assertRefused(await measurer.get("/measurements"), 401, "user_deactivated");
    const { email } = measurer.user;
    assertRefused(await server.client().post("/auth/login", { email, password: PASSWORD }), 401, "user_deactivated");
    assertRefused(await server.client().post("/auth/login", { email, password: "guess" }), 401, "wrong_credentials");
  });

  test("a reactivated user can sign in, but their old sessions stay ended", async () => {
    const { supervisor, measurer } = await server.newTeam();
    accepted(await setState(supervisor, "deactivate", measurer));
    accepted(await setState(supervisor, "reactivate", measurer));
    assertRefused(await measurer.get("/me"), 401, "unauthenticated");

    const returned = await signIn(server, measurer.user.email);
    accepted(await setState(supervisor, "reactivate", measurer));
    assert.equal(await roleOf(returned), "measurer");
  });

  test("the supervisor must transfer the role first", async () => {
    const { supervisor, measurer } = await server.newTeam();
    assertRefused(await setState(supervisor, "deactivate", supervisor), 409, "supervisor_must_transfer");
    accepted(await transfer(supervisor, measurer));
    accepted(await setState(measurer, "deactivate", supervisor));
    assertRefused(await supervisor.get("/me"), 401, "user_deactivated");
  });

  test("the supervisor may then reopen that user's redo request, and phones are told so", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const bundle = await measurer.move(await measurer.measure(), "submitted");
    await supervisor.move(bundle, "redo_requested", "Count again");
    assertRefused(await supervisor.post(`/measurements/${bundle.id}/status`, { toStatus: "draft" }), 403, "forbidden");

    const { cursor } = await supervisor.sync();
    accepted(await setState(supervisor, "deactivate", measurer));
    const [resent] = (await supervisor.sync(cursor)).measurements;
    assert.deepEqual([resent.id, resent.creatorActive], [bundle.id, false]);
    assert.equal((await supervisor.move(bundle, "draft")).status, "draft");
  });
});

describe("transfer", () => {
  test("swaps the roles from the next request, with the same tokens", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const { users } = accepted(await transfer(supervisor, measurer));
    assert.deepEqual(users, [
      { ...measurer.user, role: "supervisor" },
      { ...supervisor.user, role: "measurer" },
    ]);
    assertRefused(await supervisor.get("/team"), 403, "supervisor_only");
    accepted(await measurer.post("/team/invites"));
  });

  test("is refused to oneself and to a deactivated user", async () => {
    const { supervisor, measurer } = await server.newTeam();
    accepted(await setState(supervisor, "deactivate", measurer));
    assertRefused(await transfer(supervisor, supervisor), 409, "already_supervisor");
    assertRefused(await transfer(supervisor, measurer), 409, "user_inactive");
    assert.equal(await roleOf(supervisor), "supervisor");
  });

  test("the database itself keeps an account's one supervisor active and its own", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const stranger = await newSupervisor(server);
    accepted(await setState(supervisor, "deactivate", measurer));
    const setOnAccount = (values) =>
      server.db.updateTable("accounts").set(values).where("id", "=", supervisor.user.accountId).execute();
    const broken = /constraint/i;

    await assert.rejects(setOnAccount({ supervisorId: null }), broken);
    await assert.rejects(setOnAccount({ supervisorId: stranger.user.id }), broken);
    await assert.rejects(setOnAccount({ supervisorId: measurer.user.id }), broken);
    await assert.rejects(setOnAccount({ supervisorId: measurer.user.id, supervisorActive: 0 }), broken);
    await assert.rejects(
      server.db.updateTable("users").set({ active: 0 }).where("id", "=", supervisor.user.id).execute(),
      broken,
    );
  });
});

describe("races", () => {
  test("of several people on one code, one gets in", async () => {
    const supervisor = await newSupervisor(server);
    const { code } = await invite(supervisor);
    const replies = await raceAtTheLock(server, supervisor, [() => join(code), () => join(code), () => join(code)]);
    assert.deepEqual(statusesOf(replies), [200, 422, 422]);
    assert.equal((await teamOf(supervisor)).users.length, 2);
  });

  test("of two transfers at once, one happens", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const heirs = [measurer, await supervisor.addMeasurer()];
    const replies = await raceAtTheLock(
      server,
      supervisor,
      heirs.map((heir) => () => transfer(supervisor, heir)),
    );
    assert.deepEqual(statusesOf(replies), [200, 403]);

    const expected = replies.map(({ status }) => (status === 200 ? "supervisor" : "measurer"));
    assert.deepEqual(await Promise.all([supervisor, ...heirs].map(roleOf)), ["measurer", ...expected]);
  });

  test("a transfer to someone who is being deactivated is refused", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const winner = (trx) => deactivate(trx, supervisor.user, measurer.user.id);
    const [reply] = await raceAtTheLock(server, supervisor, [() => transfer(supervisor, measurer)], winner);
    assertRefused(reply, 409, "user_inactive");
    assert.equal(await roleOf(supervisor), "supervisor");
  });

  test("deactivating someone who is being made the supervisor is refused", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const winner = (trx) => transferSupervision(trx, supervisor.user, measurer.user.id);
    const [reply] = await raceAtTheLock(
      server,
      supervisor,
      [() => setState(supervisor, "deactivate", measurer)],
      winner,
    );
    assertRefused(reply, 403, "supervisor_only");
    assert.equal(await roleOf(measurer), "supervisor");
  });

  test("a change that was under way when its user was deactivated is not made", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const winner = (trx) => deactivate(trx, supervisor.user, measurer.user.id);
    const [reply] = await raceAtTheLock(server, supervisor, [() => measurer.upload()], winner);
    assertRefused(reply, 401, "user_deactivated");
    assert.deepEqual((await supervisor.sync()).measurements, []);
  });
});
