#!/usr/bin/env node
import { Command } from "commander";
import * as backup from "./commands/backup.js";
import * as markRestored from "./commands/mark-restored.js";
import * as markers from "./commands/markers.js";
import * as measure from "./commands/measure.js";
import * as resetPassword from "./commands/reset-password.js";
import * as serve from "./commands/serve.js";
import * as support from "./commands/support.js";
import * as worker from "./commands/worker.js";

const program = new Command("lumber").description("Tally lumber bundles from photos of their ends.");

for (const { register } of [measure, markers, serve, worker, backup, markRestored, resetPassword, support])
  register(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
