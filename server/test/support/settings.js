import { fileURLToPath } from "node:url";

/** What makes a server quick enough to test: the stand-in analyser and a cheap password hash. */
export const TEST_SETTINGS = {
  port: 0,
  workers: 1,
  analyserModule: fileURLToPath(new URL("./stand-in-analyser.js", import.meta.url)),
  passwordCost: 4,
  reserveBytes: 64 * 1024,
  logLevel: process.env.TEST_LOG_LEVEL ?? "silent",
};
