import { remove } from "./store.js";

/**
 * Notes, in the transaction that makes a folder obsolete, that it must go. Files cannot join a transaction: removed
 * before the commit they could be missed, and removed after it without a note they could outlive a crash.
 */
export async function discardFolder(trx, folder) {
  await trx
    .insertInto("discardedFolders")
    .values({ folder })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Removes the discarded folders. One that cannot be removed now is logged, and tried again by the next call. */
export async function removeDiscardedFolders({ db, files, log }) {
  for (const { folder } of await db.selectFrom("discardedFolders").select("folder").execute()) {
    try {
      await remove(files.locate(folder));
      await db.deleteFrom("discardedFolders").where("folder", "=", folder).execute();
    } catch (error) {
      log.error({ err: error }, `Could not remove ${folder}`);
    }
  }
}
