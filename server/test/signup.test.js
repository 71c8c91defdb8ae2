import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { hashPassword } from "../auth/passwords.js";
import { accepted, assertRefused, Client, newEmail, newSupervisor, PASSWORD, signIn } from "./support/client.js";
import { filesUnder } from "./support/files.js";
import { useServer } from "./support/harness.js";
import { testPhoto } from "./support/photos.js";

function signUp(server, { address, ...fields } = {}) {
  const body = { name: "Test mill", email: newEmail(), password: PASSWORD, ...fields };
  return server.client().send("POST", "/auth/signup", body, address && { "x-forwarded-for": address });
}

describe("behind a proxy", () => {
  const server = useServer({ trustProxy: "127.0.0.1" });

  test("only the first of several gets an account, and can still invite", async () => {
    const replies = await Promise.all(Array.from({ length: 8 }, () => signUp(server)));
    const [first, ...others] = replies.sort((a, b) => a.status - b.status);
    for (const reply of others) assertRefused(reply, 403, "signup_closed");
    await new Client(server, accepted(first)).addMeasurer();
  });
});

describe("on loopback", () => {
  const server = useServer({ storageLimitMb: 1 });

  test("sign-up stays open and without limits, but not for what an undeclared proxy passes on", async () => {
    for (let turn = 0; turn < 4; turn++) accepted(await signUp(server));
    const client = await newSupervisor(server);
    for (let turn = 0; turn < 2; turn++) accepted(await client.upload());
    assertRefused(await signUp(server, { address: "192.0.2.1" }), 403, "signup_closed");
  });

  test("sign-up is closed once the server listens on another address", async (t) => {
    accepted(await signUp(server));
    t.mock.method(server.app.server, "address", () => ({ address: "0.0.0.0", family: "IPv4", port: 3000 }));
    assertRefused(await signUp(server), 403, "signup_closed");
  });

  const WEAK = ["password", "12345678", " ".repeat(8), "Passw0rd!", "qwertyuiop", "ＰＡＳＳＷＯＲＤ", "abababababab"];

  test("a password that is easy to guess is refused wherever one is set", async () => {
    const supervisor = await newSupervisor(server);
    const { code } = accepted(await supervisor.post("/team/invites"));
    for (const password of WEAK) {
      assertRefused(await signUp(server, { password }), 422, "password_weak", "password");
      const joining = await server.client().post("/auth/join", { code, email: newEmail(), password });
      assertRefused(joining, 422, "password_weak", "password");
      const changing = await supervisor.post("/auth/password", { currentPassword: PASSWORD, newPassword: password });
      assertRefused(changing, 422, "password_weak", "newPassword");
    }
    const email = "head.sawyer@example.com";
    for (const password of [email, "head.sawyer", "Test mill"]) {
      assertRefused(await signUp(server, { email, password }), 422, "password_weak");
    }
  });

  test("a weak password that was set earlier still signs in", async () => {
    const { user } = await newSupervisor(server);
    const passwordHash = await hashPassword("password", 4);
    await server.db.updateTable("users").set({ passwordHash }).where("id", "=", user.id).execute();
    assert.equal((await signIn(server, user.email, "password")).user.id, user.id);
  });
});

describe("with open sign-up", () => {
  const server = useServer({ trustProxy: "127.0.0.1", openSignup: true, storageLimitMb: 3 });
  const guestFrom = async (address) => new Client(server, accepted(await signUp(server, { address })));

  test("the first account has no storage limit", async () => {
    const first = await guestFrom("192.0.2.1");
    for (let turn = 0; turn < 4; turn++) accepted(await first.upload());
  });

  test("a later account cannot pass its limit, by uploads at once or by a retake, until it deletes", async () => {
    const guest = await guestFrom("192.0.2.2");
    const replies = await Promise.all(Array.from({ length: 6 }, () => guest.upload()));
    const stored = replies.filter(({ status }) => status === 200).map(accepted);
    assert.equal(stored.length, 3);
    assertRefused(await guest.upload(), 507, "storage_limit");

    const draft = await guest.analysed(stored[0]);
    assertRefused(
      await guest.retake(draft, {}, Buffer.concat([testPhoto().subarray(0, -11), Buffer.alloc(2e6)])),
      507,
      "storage_limit",
    );
    assert.deepEqual(await guest.reload(draft), draft);
    const files = await filesUnder(server, "files", guest.user.accountId);
    assert.equal(files.filter((path) => path.endsWith("original")).length, 3);

    accepted(await guest.delete(`/measurements/${draft.id}`));
    accepted(await guest.upload());
  });

  test("one caller gets three accounts an hour, and all together thirty", async () => {
    for (let turn = 1; turn <= 3; turn++) await guestFrom(`2001:db8::${turn}`);
    assertRefused(await signUp(server, { address: "2001:db8::4" }), 429, "too_many_signups");

    const replies = await Promise.all(
      Array.from({ length: 40 }, (_, i) => signUp(server, { address: `198.51.100.${i}` })),
    );
    assert.equal(replies.filter(({ status }) => status === 200).length, 30 - 4);
  });
});
