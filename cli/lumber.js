#!/usr/bin/env node
import { Command } from "commander";

const program = new Command("lumber").description("Tally lumber bundles from photos of their ends.");

for (const { register } of []) register(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
