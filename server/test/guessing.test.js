import assert from "node:assert/strict";
import { test } from "node:test";
import { resetPassword } from "../auth/credentials.js";
import { accepted, assertRefused, newEmail, PASSWORD } from "./support/client.js";
import { useServer } from "./support/harness.js";

// The tests play a proxy on loopback, which lets each of them claim an address of its own.
const server = useServer({ trustProxy: "127.0.0.1", openSignup: true, signupsPerHour: 100 });

const from = (address) => (path, body) => server.client().send("POST", path, body, { "x-forwarded-for": address });
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, turn) => call(turn)));
const countOf = (status, replies) => replies.filter((reply) => reply.status === status).length;
const rightPassword = ({ user }) => ({ email: user.email, password: PASSWORD });
const wrongPassword = ({ user }) => ({ email: user.email, password: "guess" });

test("a burst of password guesses is cut off, and the rest of the yard still signs in", async () => {
  const { supervisor, measurer } = await server.newTeam();
  const yard = from("192.0.2.1");
  const replies = await times(320, () => yard("/auth/login", wrongPassword(supervisor)));
  assert.deepEqual([countOf(401, replies), countOf(429, replies)], [10, 310]);

  const blocked = await yard("/auth/login", rightPassword(supervisor));
  assertRefused(blocked, 429, "too_many_attempts");
  assert.equal(blocked.headers.get("retry-after"), String(blocked.body.retryAfterSeconds));

  accepted(await yard("/auth/login", rightPassword(measurer)));
  accepted(await from("192.0.2.2")("/auth/login", rightPassword(supervisor)));
  accepted(await supervisor.get("/me"));
});

test("someone who locked themself out can sign in as soon as their password is reset", async () => {
  const { measurer } = await server.newTeam();
  const yard = from("192.0.2.6");
  assert.equal(countOf(429, await times(11, () => yard("/auth/login", wrongPassword(measurer)))), 1);
  await resetPassword(server.app, measurer.user.email, PASSWORD);
  accepted(await yard("/auth/login", rightPassword(measurer)));
});

test("right passwords are never counted", async () => {
  const { measurer } = await server.newTeam();
  for (let turn = 0; turn < 12; turn++) accepted(await from("192.0.2.3")("/auth/login", rightPassword(measurer)));
});

test("twenty right sign-ins at once all get in, also after nine wrong ones", async () => {
  const { measurer } = await server.newTeam();
  const yard = from("192.0.2.7");
  await times(9, () => yard("/auth/login", wrongPassword(measurer)));
  assert.equal(countOf(200, await times(20, () => yard("/auth/login", rightPassword(measurer)))), 20);
});

test("right passwords of a deactivated user do not lock them out", async () => {
  const { supervisor, measurer } = await server.newTeam();
  const yard = from("192.0.2.8");
  accepted(await supervisor.post(`/team/users/${measurer.user.id}/deactivate`));
  for (const reply of await times(12, () => yard("/auth/login", rightPassword(measurer)))) {
    assertRefused(reply, 401, "user_deactivated");
  }
  accepted(await supervisor.post(`/team/users/${measurer.user.id}/reactivate`));
  accepted(await yard("/auth/login", rightPassword(measurer)));
});

test("guesses at a reset code are cut off", async () => {
  const { measurer } = await server.newTeam();
  const guess = { ...rightPassword(measurer), code: "AAAAAAAA" };
  assert.equal(countOf(429, await times(13, () => from("192.0.2.9")("/auth/reset", guess))), 3);
});

test("guesses at one user from many addresses are cut off", async () => {
  const { supervisor } = await server.newTeam();
  const replies = await times(105, (turn) => from(`198.51.100.${turn}`)("/auth/login", wrongPassword(supervisor)));
  assert.equal(countOf(429, replies), 5);
});

test("guesses at the current password are cut off too", async () => {
  const { measurer } = await server.newTeam();
  const replies = await times(11, () =>
    measurer.post("/auth/password", { currentPassword: "x", newPassword: PASSWORD }),
  );
  assert.equal(countOf(429, replies), 1);
});

test("someone who keeps mistyping a code does not keep a colleague from joining", async () => {
  const { supervisor } = await server.newTeam();
  const yard = from("192.0.2.4");
  const guess = { code: "AAAAAAAA", email: newEmail(), password: PASSWORD };
  assert.equal(countOf(429, await times(15, () => yard("/auth/join", guess))), 5);

  const { code } = accepted(await supervisor.post("/team/invites"));
  accepted(await yard("/auth/join", { code, email: newEmail(), password: PASSWORD }));
});

test("guessing codes under ever new names is cut off by address", async () => {
  const guess = () => from("192.0.2.5")("/auth/join", { code: "AAAAAAAA", email: newEmail(), password: PASSWORD });
  assert.equal(countOf(429, await times(303, guess)), 3);
});
