import { readFileSync } from "node:fs";
import { join } from "node:path";

export const readDoc = (name) => readFileSync(join(import.meta.dirname, "../../../docs", name), "utf8");

/** The first block of shell commands in the server's manual that holds `words`. */
export function commandsInManual(words) {
  const blocks = [...readDoc("server.md").matchAll(/```sh\n(.*?)```/gs)].map(([, commands]) => commands);
  return blocks.find((commands) => commands.includes(words));
}
