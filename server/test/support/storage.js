import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

/** A PostgreSQL server on which tests may create databases. Without one they run on SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createPostgresDatabase() {
  const name = `lumber_test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Resolves to an empty place for a server's data: `{dataDir, databaseUrl, remove()}`. */
export async function createStorage({ postgres = Boolean(POSTGRES_URL) } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "lumber-test-"));
  const database = postgres ? await createPostgresDatabase() : undefined;
  return {
    dataDir,
    databaseUrl: database?.url,
    async remove() {
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
