// Reset codes, the team's log, and what a former supervisor leaves behind.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { resetPassword } from "../auth/credentials.js";
import { accepted, assertRefused, newEmail, newSupervisor, PASSWORD, signIn } from "./support/client.js";
import { useServer } from "./support/harness.js";

const server = useServer();
const NEW_PASSWORD = "rift sawn larch";

const act = (supervisor, action, { user }) => supervisor.post(`/team/users/${user.id}/${action}`);
const transfer = async (from, { user }) => accepted(await from.post("/team/transfer", { userId: user.id }));
const codeFor = async (supervisor, measurer) => accepted(await act(supervisor, "reset-code", measurer)).code;
const reset = ({ user }, code, password = NEW_PASSWORD) =>
  server.client().post("/auth/reset", { email: user.email, code, password });
const join = ({ code }) => server.client().post("/auth/join", { code, email: newEmail(), password: PASSWORD });

describe("a reset code", () => {
  test("sets a new password once, however it is typed, and ends the user's other sign-ins", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const code = await codeFor(supervisor, measurer);
    accepted(await measurer.get("/me"));
    assertRefused(await reset(measurer, code, "password"), 422, "password_weak", "password");

    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    const replies = await Promise.all([reset(measurer, typed), reset(measurer, typed)]);
    const [first, second] = replies.sort((a, b) => a.status - b.status);
    assertRefused(second, 422, "reset_code_invalid", "code");
    assert.deepEqual(accepted(await server.client(accepted(first).token).get("/me")), measurer.user);
    assertRefused(await measurer.get("/me"), 401, "unauthenticated");
    await signIn(server, measurer.user.email, NEW_PASSWORD);
  });

  test("opens no other user, and is no invite", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const code = await codeFor(supervisor, measurer);
    assertRefused(await reset(supervisor, code), 422, "reset_code_invalid");
    assertRefused(await reset({ user: { email: newEmail() } }, code), 422, "reset_code_invalid");
    assertRefused(await join({ code }), 422, "invite_invalid");
  });

  test("is not made for the supervisor or a deactivated user", async () => {
    const { supervisor, measurer } = await server.newTeam();
    accepted(await act(supervisor, "deactivate", measurer));
    for (const member of [supervisor, measurer]) {
      assertRefused(await act(supervisor, "reset-code", member), 409, "reset_not_allowed");
    }
  });

  const ENDINGS = {
    "a newer code": codeFor,
    "a transfer": transfer,
    "a deactivation": (supervisor, measurer) =>
      act(supervisor, "deactivate", measurer).then(() => act(supervisor, "reactivate", measurer)),
    "a change of password": (supervisor, measurer) =>
      measurer.post("/auth/password", { currentPassword: PASSWORD, newPassword: PASSWORD }),
    "a day": (supervisor, measurer, t) => t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 24 * 3600 * 1000 }),
  };
  for (const [name, end] of Object.entries(ENDINGS)) {
    test(`ends with ${name}`, async (t) => {
      const { supervisor, measurer } = await server.newTeam();
      const code = await codeFor(supervisor, measurer);
      await end(supervisor, measurer, t);
      assertRefused(await reset(measurer, code), 422, "reset_code_invalid");
    });
  }
});

describe("deactivating", () => {
  const keyKnownTo = async (client) => accepted(await client.get("/integration")).keyKnownTo;

  test("a former supervisor ends the invites of their time, and asks for a new key", async () => {
    const { supervisor: former, measurer: successor } = await server.newTeam();
    const theirs = accepted(await former.post("/team/invites"));
    const { key } = accepted(await former.post("/integration/key"));
    await transfer(former, successor);
    assert.deepEqual(await keyKnownTo(successor), []);
    const later = accepted(await successor.post("/team/invites"));

    assert.deepEqual(accepted(await act(successor, "deactivate", former)).invites, [later]);
    assertRefused(await join(theirs), 422, "invite_invalid");
    assert.deepEqual(await keyKnownTo(successor), ["Supervisor"]);
    accepted(await server.client(key).get("/api/v1/measurements"));

    accepted(await successor.post("/integration/key"));
    assert.deepEqual(await keyKnownTo(successor), []);
  });

  test("a measurer leaves the invites and the key alone", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const invite = accepted(await supervisor.post("/team/invites"));
    accepted(await supervisor.post("/integration/key"));
    assert.deepEqual(accepted(await act(supervisor, "deactivate", measurer)).invites, [invite]);
    assert.deepEqual(await keyKnownTo(supervisor), []);
  });
});

test("the log says who did what to whom, newest first, and leaves out what was refused or changed nothing", async () => {
  const { supervisor, measurer } = await server.newTeam();
  await newSupervisor(server);
  for (const action of ["deactivate", "deactivate", "reset-code", "reactivate"])
    await act(supervisor, action, measurer);
  accepted(await reset(measurer, await codeFor(supervisor, measurer)));
  await resetPassword(server.app, measurer.user.email, PASSWORD);
  await supervisor.post("/integration/key");
  for (const path of ["key", "key", "webhook"]) await supervisor.delete(`/integration/${path}`);
  await transfer(supervisor, measurer);

  const successor = await signIn(server, measurer.user.email);
  const first = accepted(await successor.get("/team/log?limit=4"));
  const rest = accepted(await successor.get(`/team/log?before=${first.events.at(-1).number}`));
  const events = [...first.events, ...rest.events];
  assert.deepEqual([first.hasMore, rest.hasMore], [true, false]);
  assert.deepEqual(
    events.map(({ kind, byUserName, toUserName }) => [kind, byUserName, toUserName]),
    [
      ["transferred", "Supervisor", "Measurer"],
      ["key_revoked", "Supervisor", null],
      ["key_generated", "Supervisor", null],
      ["password_reset_by_operator", null, "Measurer"],
      ["password_reset", "Measurer", "Measurer"],
      ["reset_code_made", "Supervisor", "Measurer"],
      ["reactivated", "Supervisor", "Measurer"],
      ["deactivated", "Supervisor", "Measurer"],
      ["joined", "Supervisor", "Measurer"],
      ["founded", null, "Supervisor"],
    ],
  );
  assert.ok(events.every(({ at }) => at >= supervisor.user.createdAt && Date.parse(at) <= Date.now()));
});
