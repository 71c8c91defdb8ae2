// A team with two phones and two drafts, on the real server.
import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { nat, sample } from "fast-check";
import { createLedger } from "./ledger";
import { createNetwork } from "./network";
import { Phone } from "./phone";

const DICE = 900;

let server;
beforeAll(async () => {
  server = fork(join(__dirname, "server.mjs"));
  await once(server, "message");
  // The app reports here each request that the network has lost.
  jest.spyOn(console, "warn").mockImplementation(() => {});
});
afterAll(() => server.disconnect());

export async function newWorld(seed) {
  server.send("a new team");
  const [{ url, sessions, bundles, photo, analysis }] = await once(server, "message");
  const dice = sample(nat(), { seed, numRuns: DICE, unbiased: true });
  const ledger = createLedger(bundles);
  let value = 200;
  const world = {
    ledger,
    bundles,
    analysis,
    network: createNetwork(url, ledger.onWrite),
    photo: new Blob([Buffer.from(photo, "base64")]),
    pick: (list) => list[dice.pop() % list.length],
    nextValue: () => value++,
  };
  const phones = sessions.map((session) => new Phone(session, world));
  for (const phone of phones) {
    await phone.restart();
    phone.sync();
    await world.network.untilQuiet();
    phone.open(bundles[0].id);
  }
  await world.network.untilQuiet();
  return { ...world, phones };
}

/** Every delayed message arrives, the signal holds, and each phone syncs on Home until nothing more happens. */
export async function comeToRest({ phones, network }) {
  for (const phone of phones) Object.assign(phone, { isOffline: false, mishaps: [] });
  for (const phone of phones) await phone.deliverDelayed().then(network.untilQuiet);
  for (const phone of phones) await phone.restart();
  for (const phone of [...phones, ...phones, ...phones]) {
    phone.sync();
    await network.untilQuiet();
  }
}
