// A child process that runs the model, whose calls block. Its argument is the path of the module that analyses.
import { readFile } from "node:fs/promises";
import { constants, getPriority, setPriority } from "node:os";
import { pathToFileURL } from "node:url";
import workerpool from "workerpool";

// When cores are short, requests come first. A larger number is a lower priority.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const { analysePhoto } = await import(pathToFileURL(process.argv[2]));

workerpool.worker({
  analyse: async (photoPath) => analysePhoto(await readFile(photoPath)),
});
