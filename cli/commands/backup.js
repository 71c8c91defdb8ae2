import { resolve } from "node:path";
import { dataOption, requireDataFolder, storageSettings } from "../data.js";

async function backUp(dir, options) {
  const storage = storageSettings(options);
  requireDataFolder(storage.dataDir);

  const { createBackup } = await import("../../server/backup/backup.js");
  const { photoCount, missingPhotos } = await createBackup(storage, resolve(dir));
  console.log(`Backed up the database and ${photoCount} ${photoCount === 1 ? "photo" : "photos"} to ${resolve(dir)}`);
  if (missingPhotos.length > 0) {
    throw new Error(`The data folder lacks these photos, so the backup does too: ${missingPhotos.join(", ")}`);
  }
}

export function register(program) {
  program
    .command("backup")
    .description("copy the database and the photos, also while the server runs")
    .argument("<dir>", "a new or empty folder")
    .addOption(dataOption())
    .action(backUp);
}
