import { accepted, bundleForm, Client } from "../support/client.js";
import { testPhoto } from "../support/photos.js";
import { until } from "../support/until.js";

// Long enough that most kills land in the middle of an analysis.
const photo = testPhoto({ delayMs: 60 });

export const ODD_LENGTH_MM = 2400;

/** A client that, like the app, repeats a call until the server has answered it. */
export class Phone extends Client {
  send(...call) {
    return until(`${call[0]} ${call[1]} is answered`, async () => {
      const reply = await super.send(...call).catch(() => null);
      return reply?.status < 500 && reply;
    });
  }

  /** Takes one step towards a corrected and submitted bundle. A 409 means that the lost reply was a success. */
  async #advance(bundle) {
    const { id, status, version, boards } = bundle;
    const path = `/measurements/${id}`;
    if (status === "analysing") return this.analysed(bundle);

    let reply;
    if (status === "failed") reply = await this.post(`${path}/retry`, { version });
    else if (boards[0].lengthTyped) reply = await this.post(`${path}/status`, { version, toStatus: "submitted" });
    else reply = await this.put(path, { version, boards: boards.with(0, { ...boards[0], lengthMm: ODD_LENGTH_MM }) });

    const isRepeat = reply.status === 409 || (reply.status === 403 && status === "draft");
    return isRepeat ? this.reload(bundle) : accepted(reply);
  }

  /** Uploads, corrects and submits `count` bundles, and calls `onSubmitted(id)` for each. */
  async workShift(count, onSubmitted) {
    const { numbers } = accepted(await this.post("/account/bundle-numbers", { count }));
    for (const number of numbers) {
      let bundle = accepted(await this.upload(bundleForm({ bundleCode: number }), photo));
      while (bundle.status !== "submitted") bundle = await this.#advance(bundle);
      onSubmitted(bundle.id);
    }
  }
}
