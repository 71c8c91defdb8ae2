import { dataOption, requireDataFolder, stopSignal, storageSettings, workersOption } from "../data.js";

async function work(options) {
  const storage = storageSettings(options);
  if (!storage.databaseUrl) throw new Error("A worker needs DATABASE_URL. On SQLite the server analyses by itself.");
  requireDataFolder(storage.dataDir);

  const { startServices } = await import("../../server/services.js");
  const services = await startServices({ ...storage, workers: options.workers });
  const stopped = stopSignal();
  console.log("Waiting for photos");
  await stopped;
  await services.close();
}

export function register(program) {
  program
    .command("worker")
    .description("analyse photos for the servers that share DATABASE_URL and the data folder")
    .addOption(dataOption())
    .addOption(workersOption({ min: 1 }))
    .action(work);
}
