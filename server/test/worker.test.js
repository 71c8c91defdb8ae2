import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sql } from "kysely";
import { runLumber } from "./support/cli.js";
import { accepted, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { Killable } from "./support/killable.js";
import { heldPhoto } from "./support/photos.js";
import { POSTGRES_URL } from "./support/storage.js";
import { until } from "./support/until.js";

test("a worker needs PostgreSQL", async () => {
  const { code, stderr } = await runLumber({ dataDir: "." }, "worker");
  assert.equal(code, 1);
  assert.match(stderr, /needs DATABASE_URL/);
});

describe("a server that leaves analysis to workers", { skip: !POSTGRES_URL && "needs TEST_DATABASE_URL" }, () => {
  const timing = { analysisTimeoutSeconds: 10, requeueSeconds: 1 };
  const server = useServer({ workers: 0, ...timing });

  async function startWorker(t) {
    const { dataDir, databaseUrl } = server;
    const worker = await new Killable("worker", { dataDir, databaseUrl, ...timing }).start();
    t.after(() => worker.kill());
    return worker;
  }

  const untilActiveJobs = (count) =>
    until(`${count} jobs are active`, async () => {
      const { rows } = await sql`select id from pgboss.job where state = 'active'`.execute(server.db);
      return rows.length === count;
    });

  test("two workers analyse two photos at once", async (t) => {
    const client = await newSupervisor(server);
    const { photo, release } = heldPhoto(server.dataDir);
    await Promise.all([startWorker(t), startWorker(t)]);
    const uploads = [accepted(await client.upload({}, photo)), accepted(await client.upload({}, photo))];
    await untilActiveJobs(2);
    await release();
    for (const upload of uploads) assert.equal((await client.analysed(upload)).status, "draft");
    await untilActiveJobs(0);
  });

  test("the photo of a worker that is killed goes to another", async (t) => {
    const client = await newSupervisor(server);
    const { photo, release } = heldPhoto(server.dataDir);
    const doomed = await startWorker(t);
    const upload = accepted(await client.upload({}, photo));
    await untilActiveJobs(1);
    await doomed.kill();

    await release();
    await startWorker(t);
    const { status, attempts } = await client.analysed(upload);
    assert.deepEqual([status, attempts], ["draft", 1]);
  });

  test("a job that is lost is made again from its row", async (t) => {
    const client = await newSupervisor(server);
    const upload = accepted(await client.upload());
    await sql`delete from pgboss.job`.execute(server.db);
    await startWorker(t);
    assert.equal((await client.analysed(upload)).status, "draft");
  });

  test("the server outlives the loss of its database connections", async () => {
    const client = await newSupervisor(server);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database()`
      .execute(server.db)
      .catch(() => "its own connection ends too");
    await until("the server is well again", async () => (await client.get("/health")).status === 200);
    await until("it serves users again", async () => (await client.get("/me")).status === 200);
  });
});
