#!/usr/bin/env node
import { Command } from "commander";
import * as backup from "./commands/backup.js";
import * as resetPassword from "./commands/reset-password.js";
import * as serve from "./commands/serve.js";
import * as worker from "./commands/worker.js";

const program = new Command("lumber").description("Tally lumber bundles from photos of their ends.");

for (const { register } of [serve, worker, backup, resetPassword]) register(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
