import { setTimeout as sleep } from "node:timers/promises";
import { accepted, bundleForm, Client, PASSWORD } from "../support/client.js";
import { testPhoto } from "../support/photos.js";
import { until } from "../support/until.js";

// Long enough that most kills land in the middle of an analysis.
const photo = testPhoto({ delayMs: 60 });

const POLL_MS = 100;

export const ODD_LENGTH_MM = 2400;

/** A client that, like the app, repeats a call until the server has answered it. Signed out, its user signs in again. */
export class Phone extends Client {
  send(...call) {
    return until(`${call[0]} ${call[1]} is answered`, async () => {
      const reply = await super.send(...call).catch(() => null);
      if (reply?.body.code === "unauthenticated") return this.#signInAgain();
      return reply?.status < 500 && reply;
    });
  }

  async #signInAgain() {
    this.token = accepted(await this.post("/auth/login", { email: this.user.email, password: PASSWORD })).token;
  }

  /** Resolves to null if the server no longer has the bundle. */
  async reload({ id }) {
    const reply = await this.get(`/measurements/${id}`);
    return reply.status === 404 ? null : accepted(reply);
  }

  /** Takes one step towards a corrected and submitted bundle. A 409 means that the lost reply was a success. */
  async #advance(bundle) {
    const { id, status, version, boards } = bundle;
    const path = `/measurements/${id}`;
    if (status === "analysing") return sleep(POLL_MS).then(() => this.reload(bundle));

    let reply;
    if (status === "failed") reply = await this.post(`${path}/retry`, { version });
    else if (boards[0].lengthTyped) reply = await this.post(`${path}/status`, { version, toStatus: "submitted" });
    else reply = await this.put(path, { version, boards: boards.with(0, { ...boards[0], lengthMm: ODD_LENGTH_MM }) });

    const isOutOfDate = [404, 409].includes(reply.status) || (reply.status === 403 && status === "draft");
    return isOutOfDate ? this.reload(bundle) : accepted(reply);
  }

  /** Uploads, corrects and submits a bundle. Resolves to it, or to null if the server lost it meanwhile. */
  async submitBundle(bundleCode) {
    let bundle = accepted(await this.upload(bundleForm({ bundleCode }), photo));
    while (bundle && bundle.status !== "submitted") bundle = await this.#advance(bundle);
    return bundle;
  }

  /** Submits `count` bundles, and calls `onSubmitted(id)` for each. */
  async workShift(count, onSubmitted) {
    const { numbers } = accepted(await this.post("/account/bundle-numbers", { count }));
    for (const number of numbers) onSubmitted((await this.submitBundle(number)).id);
  }
}
