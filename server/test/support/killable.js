import { fork } from "node:child_process";
import { once } from "node:events";
import { TEST_SETTINGS } from "./settings.js";

/** A "server" or a "worker" in a process of its own, which can be killed and started again on the same data. */
export class Killable {
  #child;
  #exited;

  constructor(role, settings, nodeFlags = []) {
    this.role = role;
    this.settings = { ...TEST_SETTINGS, ...settings };
    this.nodeFlags = nodeFlags;
  }

  get pid() {
    return this.#child.pid;
  }

  /** Resolves to itself once it is ready. A server then has a `url`. */
  async start() {
    const launcher = new URL("./launch.js", import.meta.url);
    this.#child = fork(launcher, [this.role, JSON.stringify(this.settings)], { execArgv: this.nodeFlags });
    this.#exited = once(this.#child, "exit");
    const [ready] = await Promise.race([once(this.#child, "message"), this.#exited.then(() => [])]);
    if (!ready) throw new Error(`The ${this.role} did not start`);
    this.url = ready.url;
    return this;
  }

  /** `kill -9`. */
  async kill() {
    this.#child.kill("SIGKILL");
    await this.#exited;
  }
}
