// A restore starts a new timeline: what phones and other systems learnt after the backup never happened in it.
// Backups leave out the row that names the timeline, which is how a restored database is known.
import { randomBytes } from "node:crypto";
import { recordTeamEvent } from "../team/log.js";

// What was handed out after the backup is unknown. These are more than a mill uses of any number in that time.
const JUMP = { atLeast: 10_000, perMinute: 1 };

/** Resolves to the present timeline's name. */
export async function timelineName(db) {
  const { name } = await db.selectFrom("timeline").select("name").executeTakeFirstOrThrow();
  return name;
}

/** Has the next start treat the database as a restored one. */
export const markAsRestored = (db) => db.deleteFrom("timeline").execute();

/** Moves versions, and bundle and load numbers, past any that may be on a tag, a phone or an invoice. */
async function jumpAhead(trx, { id, createdAt, lastChangeMs }) {
  const minutesLost = Math.max(0, Date.now() - (lastChangeMs ?? Date.parse(createdAt))) / 60_000;
  const jump = JUMP.atLeast + Math.floor(minutesLost * JUMP.perMinute);
  await trx
    .updateTable("accounts")
    .set((row) => ({ nextBundleNo: row("nextBundleNo", "+", jump), nextLoadNo: row("nextLoadNo", "+", jump) }))
    .where("id", "=", id)
    .execute();
  for (const table of ["measurements", "loads"]) {
    await trx
      .updateTable(table)
      .set((row) => ({ version: row("version", "+", jump) }))
      .where("accountId", "=", id)
      .execute();
  }
}

function listAccounts(trx) {
  const lastChange = (account) =>
    account
      .selectFrom("changes")
      .select((changes) => changes.fn.max("position").as("position"))
      .whereRef("accountId", "=", "accounts.id");
  return trx
    .selectFrom("accounts")
    .select((account) => ["id", "createdAt", lastChange(account).as("lastChangeMs")])
    .execute();
}

/** Makes a restored database safe to work on, once, however many servers start on it. Resolves to whether it did. */
export async function recoverIfRestored(db) {
  // Reading first lets a server start on a full disk.
  if (await db.selectFrom("timeline").select("name").executeTakeFirst()) return false;

  return db.transaction().execute(async (trx) => {
    const isFirst = await trx
      .insertInto("timeline")
      .values({ onlyRow: 1, name: randomBytes(6).toString("hex") })
      .onConflict((conflict) => conflict.doNothing())
      .returning("name")
      .executeTakeFirst();
    if (!isFirst) return false;

    // Any of these may have been used or ended since the backup.
    await trx.deleteFrom("sessions").execute();
    await trx.deleteFrom("resetCodes").execute();
    await trx.deleteFrom("invites").where("usedBy", "is", null).execute();

    for (const account of await listAccounts(trx)) {
      await jumpAhead(trx, account);
      await recordTeamEvent(trx, account.id, "restored");
    }
    return true;
  });
}
