import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";

export const LUMBER = fileURLToPath(new URL("../../../cli/lumber.js", import.meta.url));

/** The environment that points a command at a `{dataDir, databaseUrl}`. */
export const environmentFor = ({ dataDir, databaseUrl = "" }) => ({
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
