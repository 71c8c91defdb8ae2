// Renders a set of whole photos, each with its truth beside it, for score.js.
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { isMainThread, Worker, workerData } from "node:worker_threads";
import { program } from "commander";
import { HELD_OUT, photoSet } from "../scenes/held-out.js";
import { renderSetPhoto } from "../scenes/photo.js";

async function renderAll({ folder, entries }) {
  for (const entry of entries) {
    const { jpeg, truth } = await renderSetPhoto(entry);
    await writeFile(join(folder, `${entry.name}.jpg`), jpeg);
    // The truth comes last, since a photo that has one counts as done.
    await writeFile(join(folder, `${entry.name}.json`), JSON.stringify(truth));
    console.log(entry.name);
  }
}

async function shareOut(folder, { from, count, workers }) {
  await mkdir(folder, { recursive: true });
  const wanted = photoSet(Number(from), Number(count)).filter(({ name }) => !existsSync(join(folder, `${name}.json`)));
  for (let worker = 0; worker < workers; worker++) {
    const entries = wanted.filter((_, i) => i % workers === worker);
    new Worker(new URL(import.meta.url), { workerData: { folder, entries } });
  }
}

if (isMainThread)
  await program
    .argument("<folder>", "where the photos go; those that are there already are kept")
    .option("--from <seed>", "the first seed; the default gives the held-out set", HELD_OUT[0].seed)
    .option("--count <n>", "how many photos", HELD_OUT.length)
    .option("--workers <n>", "how many to render at once", 2)
    .action(shareOut)
    .parseAsync();
else await renderAll(workerData);
