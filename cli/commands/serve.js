import { readFile } from "node:fs/promises";
import { Option } from "commander";
import { DEFAULT_SETTINGS } from "../../server/settings.js";
import { dataOption, stopSignal, storageSettings, wholeNumber, workersOption } from "../data.js";

async function readTls({ tlsCert, tlsKey }) {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new Error("HTTPS needs both --tls-cert and --tls-key.");
  return { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
}

async function serve(options) {
  const { startServer } = await import("../../server/server.js");
  const server = await startServer({
    ...storageSettings(options),
    port: options.port,
    host: options.host,
    webDir: options.web,
    workers: options.workers,
    tls: await readTls(options),
    trustProxy: options.trustProxy,
    openSignup: options.openSignup,
    storageLimitMb: options.storageLimit,
    allowPrivateWebhooks: options.allowPrivateWebhooks,
    logLevel: options.logRequests ? "info" : undefined,
  });
  const stopped = stopSignal();
  console.log(`Listening on ${server.url}`);
  await stopped;
  await server.close();
}

export function register(program) {
  program
    .command("serve")
    .description("serve the API and the web app, on SQLite or on the PostgreSQL named by DATABASE_URL")
    .addOption(
      new Option("--port <number>", "the port; 0 takes any free one")
        .env("PORT")
        .argParser(wholeNumber(0, 65535))
        .default(DEFAULT_SETTINGS.port),
    )
    .option("--host <address>", "the address to listen on; 0.0.0.0 lets phones in", DEFAULT_SETTINGS.host)
    .addOption(dataOption())
    .addOption(workersOption({ min: 0 }))
    .option("--tls-cert <file>", "the certificate chain for HTTPS, as PEM")
    .option("--tls-key <file>", "its private key, as PEM")
    .option("--trust-proxy <addresses>", "believe X-Forwarded-For from these addresses, separated by commas")
    .option("--open-signup", "let anyone create an account, also beyond loopback or behind a proxy")
    .addOption(
      new Option("--storage-limit <MB>", "the photos that each account made through --open-signup may keep")
        .argParser(wholeNumber(1, 100_000_000))
        .default(DEFAULT_SETTINGS.storageLimitMb),
    )
    .option("--allow-private-webhooks", "let webhooks reach this machine and its private network")
    .option("--web <dir>", "serve another build of the web app")
    .option("--log-requests", "log every request, not only faults")
    .action(serve);
}
