/** Runs `read(trx)` so that all of its queries see the database as it was at one moment. */
export function inSnapshot(db, read) {
  return db.transaction().setIsolationLevel("repeatable read").execute(read);
}
