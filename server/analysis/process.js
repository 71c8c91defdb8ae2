// A child process that runs the model, whose calls block. Its argument is the path of the module that analyses.
import { readFile } from "node:fs/promises";
import { getPriority, setPriority } from "node:os";
import { pathToFileURL } from "node:url";
import workerpool from "workerpool";

// When cores are short, requests come first. Much more niceness would let any other program starve the analysis.
const NICENESS = 5;
setPriority(Math.max(getPriority(), NICENESS));

const { analysePhoto } = await import(pathToFileURL(process.argv[2]));

workerpool.worker({
  analyse: async (photoPath) => analysePhoto(await readFile(photoPath)),
});
