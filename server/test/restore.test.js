import assert from "node:assert/strict";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";
import { createBackup } from "../backup/backup.js";
import { startServer } from "../server.js";
import { runLumber } from "./support/cli.js";
import { accepted, assertRefused, Client, newEmail, PASSWORD, signIn } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { newLoad } from "./support/loads.js";
import { restoreBackup } from "./support/restore.js";
import { TEST_SETTINGS } from "./support/settings.js";

const server = useServer();
const reserve = async (client, count) => accepted(await client.post("/account/bundle-numbers", { count })).numbers;

describe("after a restore", () => {
  let storage, restored, lost, team, kept, key, invite, resetCode;
  const on = (token) => new Client(restored, { token });
  const supervisorAgain = () => signIn(restored, team.supervisor.user.email);

  before(async () => {
    const { supervisor, measurer } = (team = await server.newTeam());
    kept = await measurer.move(await measurer.measure(), "submitted");
    ({ key } = accepted(await supervisor.post("/integration/key")));
    invite = accepted(await supervisor.post("/team/invites"));
    resetCode = accepted(await supervisor.post(`/team/users/${measurer.user.id}/reset-code`));
    const cursorBefore = (await supervisor.sync()).cursor;
    await createBackup(server, join(server.dataDir, "backup"));

    lost = { numbers: await reserve(measurer, 500), edit: await supervisor.edit(kept, { grade: "A" }) };
    await measurer.move(await measurer.measure(), "submitted");
    lost.load = await newLoad(supervisor, [kept]);
    lost.cursors = [cursorBefore, (await supervisor.sync()).cursor];
    accepted(await supervisor.post(`/team/users/${measurer.user.id}/deactivate`));

    storage = await restoreBackup(join(server.dataDir, "backup"));
    restored = await startServer({ ...TEST_SETTINGS, ...storage });
  });
  after(() => restored.close().then(storage.remove));

  test("earlier cursors are refused, also once new work has passed them, and the API key reads afresh", async () => {
    const supervisor = await supervisorAgain();
    await supervisor.measure();
    for (const cursor of lost.cursors) {
      assertRefused(await supervisor.get(`/measurements?since=${cursor}`), 422, "invalid_cursor", "since");
      assertRefused(await on(key).get(`/api/v1/measurements?since=${cursor}`), 422, "invalid_cursor", "since");
    }
    const { measurements, cursor } = accepted(await on(key).get("/api/v1/measurements"));
    assert.deepEqual(
      measurements.map(({ id, grade }) => [id, grade]),
      [[kept.id, null]],
    );
    assert.deepEqual(accepted(await on(key).get(`/api/v1/measurements?since=${cursor}`)).measurements, []);
  });

  test("no version, bundle number or load number is given out twice", async () => {
    const supervisor = await supervisorAgain();
    assert.ok((await supervisor.reload(kept)).version > lost.edit.version);
    assert.ok((await reserve(supervisor, 1))[0] > lost.numbers.at(-1));
    assert.ok((await newLoad(supervisor, [kept])).number > lost.load.number);
    assertRefused(await supervisor.put(`/measurements/${kept.id}`, { version: kept.version }), 409, "version_conflict");
  });

  test("every sign-in and open code has ended, and the team's log says why", async () => {
    for (const { token } of Object.values(team)) assertRefused(await on(token).get("/me"), 401, "unauthenticated");
    const person = { email: team.measurer.user.email, password: PASSWORD };
    assertRefused(await on().post("/auth/reset", { ...person, ...resetCode }), 422, "reset_code_invalid");
    assertRefused(await on().post("/auth/join", { ...person, ...invite, email: newEmail() }), 422, "invite_invalid");
    assert.equal(accepted(await (await supervisorAgain()).get("/team/log")).events[0].kind, "restored");
  });

  test("a restart is not taken for another restore", async () => {
    const { token } = await supervisorAgain();
    const { cursor } = await on(token).sync();
    await restored.close();
    restored = await startServer({ ...TEST_SETTINGS, ...storage });
    assert.deepEqual((await on(token).sync(cursor)).measurements, []);
  });
});

test("a cursor from beyond the end of the feed is refused, which gives away a disk that was rolled back", async () => {
  const { supervisor } = await server.newTeam();
  await supervisor.measure();
  const { cursor } = await supervisor.sync();
  assertRefused(await supervisor.get(`/measurements?since=${Number(cursor) + 1}`), 422, "invalid_cursor");
});

test("lumber mark-restored does the same for data that was put back by other means", async () => {
  const { supervisor } = await server.newTeam();
  const { cursor } = await supervisor.sync();
  assert.equal((await runLumber(server, "mark-restored")).code, 0);
  assertRefused(await supervisor.get("/me"), 401, "unauthenticated");
  const again = await signIn(server, supervisor.user.email);
  assertRefused(await again.get(`/measurements?since=${cursor}`), 422, "invalid_cursor");
});
