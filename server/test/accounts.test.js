import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { hashPassword, verifyPassword } from "../auth/passwords.js";
import { DEFAULT_SETTINGS } from "../settings.js";
import { accepted, assertRefused, newEmail, newSupervisor, PASSWORD, signIn } from "./support/client.js";
import { runLumber } from "./support/cli.js";
import { useServer } from "./support/harness.js";

const server = useServer();
const visitor = server.client();
const signUp = (fields) =>
  visitor.post("/auth/signup", { name: "Mill", email: newEmail(), password: PASSWORD, ...fields });
const logIn = (email, password) => visitor.post("/auth/login", { email, password });

describe("signing up", () => {
  test("makes the caller the supervisor of a new, empty account", async () => {
    const { token, user } = accepted(await signUp({ email: "owner@example.com", defaultUnits: "imperial" }));
    const { id, accountId, createdAt } = user;
    const expected = { email: "owner@example.com", displayName: "owner", role: "supervisor", language: "device" };
    assert.deepEqual(user, { id, accountId, createdAt, active: true, ...expected });

    const owner = server.client(token);
    assert.deepEqual(accepted(await owner.get("/me")), user);
    assert.equal(accepted(await owner.get("/account")).defaultUnits, "imperial");
    assert.deepEqual((await owner.sync()).measurements, []);
  });

  test("an e-mail address is the same in any case and with stray spaces", async () => {
    accepted(await signUp({ email: " Sawyer@Example.com " }));
    assertRefused(await signUp({ email: "sawyer@example.com" }), 409, "email_taken", "email");
    assert.equal(accepted(await logIn("SAWYER@example.com  ", PASSWORD)).user.email, "sawyer@example.com");
  });

  test("of two who sign up with one address at once, one gets the account", async () => {
    const email = newEmail();
    const replies = await Promise.all([signUp({ email }), signUp({ email })]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  });

  test("a bad field is named, and no user is made", async () => {
    const email = newEmail();
    assertRefused(await signUp({ email, name: "  " }), 422, "name_length", "name");
    assertRefused(await signUp({ email, password: "short" }), 422, "password_length", "password");
    assertRefused(await signUp({ email, language: "tlh" }), 422, "value_invalid", "language");
    assertRefused(await signUp({ email: "no address" }), 422, "email_invalid", "email");
    accepted(await signUp({ email, displayName: "" }));
  });
});

describe("signing in and out", () => {
  test("a wrong password and an unknown address get the same answer", async () => {
    const { user } = await newSupervisor(server);
    const wrongPassword = await logIn(user.email, "x");
    assertRefused(wrongPassword, 401, "wrong_credentials");
    assert.deepEqual((await logIn(newEmail(), PASSWORD)).body, wrongPassword.body);
  });

  test("an accented password works however the keyboard encodes it", async () => {
    const { user } = accepted(await signUp({ password: "mesteacăn uscat".normalize("NFC") }));
    accepted(await logIn(user.email, "mesteacăn uscat".normalize("NFD")));
  });

  test("signing out ends that session and no other", async () => {
    const phone = await newSupervisor(server);
    const browser = await signIn(server, phone.user.email);
    assert.equal((await phone.post("/auth/logout")).status, 204);
    assertRefused(await phone.get("/me"), 401, "unauthenticated");
    accepted(await browser.get("/me"));
  });

  test("neither the password nor the token is stored", async () => {
    const { token } = await newSupervisor(server);
    const users = await server.db.selectFrom("users").selectAll().execute();
    const sessions = await server.db.selectFrom("sessions").selectAll().execute();
    const stored = JSON.stringify({ users, sessions });
    assert.ok(!stored.includes(PASSWORD) && !stored.includes(token));
  });

  test("by default a password is hashed with salted scrypt at 32 MB", async () => {
    const hash = await hashPassword(PASSWORD, DEFAULT_SETTINGS.passwordCost);
    assert.match(hash, /^scrypt\$15\$8\$3\$/);
    assert.equal(await verifyPassword(PASSWORD, hash), true);
    assert.notEqual(await hashPassword(PASSWORD, 4), await hashPassword(PASSWORD, 4));
  });
});

describe("passwords", () => {
  test("a change keeps this session, and ends the others and the old password", async () => {
    const phone = await newSupervisor(server);
    const lostPhone = await signIn(server, phone.user.email);
    accepted(await phone.post("/auth/password", { currentPassword: PASSWORD, newPassword: "kiln dried ash" }));

    accepted(await phone.get("/me"));
    assertRefused(await lostPhone.get("/me"), 401, "unauthenticated");
    assertRefused(await logIn(phone.user.email, PASSWORD), 401, "wrong_credentials");
    accepted(await logIn(phone.user.email, "kiln dried ash"));
  });

  test("a change needs the current password", async () => {
    const phone = await newSupervisor(server);
    const reply = await phone.post("/auth/password", { currentPassword: "guess", newPassword: "kiln dried ash" });
    assertRefused(reply, 401, "wrong_password", "currentPassword");
    accepted(await logIn(phone.user.email, PASSWORD));
  });

  test("lumber reset-password gives a new one and ends every session, while the server runs", async () => {
    const phone = await newSupervisor(server);
    const { code, stdout } = await runLumber(server, "reset-password", phone.user.email.toUpperCase());
    assert.equal(code, 0);
    assertRefused(await phone.get("/me"), 401, "unauthenticated");
    assertRefused(await logIn(phone.user.email, PASSWORD), 401, "wrong_credentials");
    accepted(await logIn(phone.user.email, stdout.trim().split(": ")[1]));
  });

  test("lumber reset-password says so when it knows no such user", async () => {
    const { code, stderr } = await runLumber(server, "reset-password", "nobody@example.com");
    assert.equal(code, 1);
    assert.match(stderr, /No user has the e-mail address nobody@example\.com/);
  });
});

describe("settings", () => {
  test("a user can change their name and language, but not their role", async () => {
    const { measurer } = await server.newTeam();
    accepted(await measurer.put("/me", { language: "ro", role: "supervisor" }));
    accepted(await measurer.put("/me", { displayName: " Night  shift " }));
    assert.deepEqual(accepted(await measurer.get("/me")), {
      ...measurer.user,
      language: "ro",
      displayName: "Night shift",
    });
  });

  test("the supervisor sets the units and species that everyone reads", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const changes = { defaultUnits: "imperial", species: ["Oak", " Дуб ", "Oak"] };
    assertRefused(await measurer.put("/account", changes), 403, "supervisor_only");
    accepted(await supervisor.put("/account", changes));

    const { name, defaultUnits, species } = accepted(await measurer.get("/account"));
    assert.deepEqual(
      { name, defaultUnits, species },
      { name: "Test mill", defaultUnits: "imperial", species: ["Oak", "Дуб"] },
    );
  });
});

describe("bundle numbers", () => {
  const reserve = async (client, count) => accepted(await client.post("/account/bundle-numbers", { count })).numbers;

  test("phones that ask at once never get the same number", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const reserves = await Promise.all([supervisor, measurer, measurer].map((phone) => reserve(phone, 250)));
    assert.equal(new Set(reserves.flat()).size, 750);
  });

  test("a number that someone typed as a code is passed over", async () => {
    const supervisor = await newSupervisor(server);
    await supervisor.measure({ bundleCode: "2" });
    assert.deepEqual(await reserve(supervisor, 3), [1, 3, 4]);
    assert.deepEqual(await reserve(supervisor, 1), [5]);
  });
});
