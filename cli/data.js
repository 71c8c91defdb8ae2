// What the commands that work on a server's data have in common.
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { InvalidArgumentError, Option } from "commander";
import { DEFAULT_SETTINGS, resolveSettings } from "../server/settings.js";

/** A parser for an option that takes a whole number from `min` to `max`. */
export function wholeNumber(min, max) {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };
}

export function dataOption() {
  return new Option("--data <dir>", "the data folder").env("LUMBER_DATA").default(DEFAULT_SETTINGS.dataDir);
}

export function workersOption({ min }) {
  return new Option("--workers <count>", "photos analysed at once")
    .argParser(wholeNumber(min, 64))
    .default(DEFAULT_SETTINGS.workers);
}

/** The settings that say where the data is: the folder from `dataOption`, and DATABASE_URL. */
export function storageSettings({ data }) {
  return { dataDir: resolve(data), databaseUrl: process.env.DATABASE_URL || undefined };
}

/** Only `serve` creates data. To any other command, a missing folder is a mistyped path. */
export function requireDataFolder(dataDir) {
  if (!existsSync(resolve(dataDir, "files"))) {
    throw new Error(`${dataDir} is not a server's data folder. Name the right one with --data.`);
  }
}

/** Resolves to the result of `use(db, settings)`, with the server's database open meanwhile. */
export async function withDatabase(options, use) {
  const settings = resolveSettings(storageSettings(options));
  if (!settings.databaseUrl) requireDataFolder(settings.dataDir);
  const { openDatabase } = await import("../server/database/open.js");
  const { recoverIfRestored } = await import("../server/backup/timeline.js");
  const db = await openDatabase(settings);
  try {
    await recoverIfRestored(db);
    return await use(db, settings);
  } finally {
    await db.destroy();
  }
}

/** Resolves when the process is told to stop. */
export function stopSignal() {
  return new Promise((stop) => process.once("SIGINT", stop).once("SIGTERM", stop));
}
