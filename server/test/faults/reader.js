import { accepted } from "../support/client.js";

/** A copy of the account that is kept from a feed at `path`, as the manual says. `client` is a Phone. */
export class Reader {
  copy = new Map();
  freshStarts = 0;
  #cursor = "";

  constructor(client, path) {
    this.client = client;
    this.path = path;
  }

  async catchUp() {
    const reply = await this.client.get(`${this.path}?since=${this.#cursor}`);
    if (reply.body.code === "invalid_cursor") {
      this.freshStarts++;
      this.copy.clear();
      this.#cursor = "";
      return this.catchUp();
    }
    const page = accepted(reply);
    for (const measurement of page.measurements) this.copy.set(measurement.id, measurement);
    for (const id of page.deletedIds ?? page.withdrawnIds) this.copy.delete(id);
    this.#cursor = page.cursor;
    return page.hasMore ? this.catchUp() : this.copy;
  }
}
