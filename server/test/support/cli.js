import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const LUMBER = fileURLToPath(new URL("../../../cli/lumber.js", import.meta.url));

/** The environment that points a command at a `{dataDir, databaseUrl}`. */
const environmentFor = ({ dataDir, databaseUrl = "" }) => ({
  ...process.env,
  LUMBER_DATA: dataDir,
  DATABASE_URL: databaseUrl,
});

/** Runs the `lumber` command on a server's data. Resolves to `{code, stdout, stderr}`. */
export function runLumber(storage, ...args) {
  return new Promise((resolve) => {
    execFile(process.execPath, [LUMBER, ...args], { env: environmentFor(storage) }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/**
 * Starts `lumber serve` or `lumber worker`, and waits for its first line. `command` is how to call lumber.
 * Resolves to `{url, stop()}`, where `stop` resolves to the exit code.
 */
export async function startLumber(storage, args, [program, ...programArgs] = [process.execPath, LUMBER]) {
  const stdio = ["ignore", "pipe", "inherit"];
  const child = spawn(program, [...programArgs, ...args], { env: environmentFor(storage), stdio });
  const exited = once(child, "exit");
  const [firstLine] = await Promise.race([once(child.stdout, "data"), exited.then(() => [])]);
  if (!firstLine) throw new Error(`lumber ${args[0]} did not start`);
  return {
    url: /https?:\S+/.exec(firstLine)?.[0],
    async stop() {
      child.kill();
      const [code] = await exited;
      return code;
    },
  };
}
