import { dataOption, withDatabase } from "../data.js";

async function mark(options) {
  const { markAsRestored, recoverIfRestored } = await import("../../server/backup/timeline.js");
  await withDatabase(options, async (db) => {
    await markAsRestored(db);
    await recoverIfRestored(db);
  });
  console.log("Everyone is signed out, numbers have jumped ahead, and all readers will start afresh.");
}

export function register(program) {
  program
    .command("mark-restored")
    .description("with the server stopped, declare that its data was put back from a disk or machine snapshot")
    .addOption(dataOption())
    .action(mark);
}
