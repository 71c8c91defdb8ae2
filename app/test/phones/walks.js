// Seeded random walks of two phones against the real server. WALK=7 runs one alone, and WALKS=500 runs more.
import { comeToRest, newWorld } from "./world";

const STEPS = 90;
const WALKS = Number(process.env.WALKS ?? 40);
const SEEDS = process.env.WALK ? [Number(process.env.WALK)] : Array.from({ length: WALKS }, (_, index) => index + 1);
const MOVES = ["submit", "requestRedo", "reopen", "lock", "unlock", "archive", "restore"];

// [how often, what], for any user.
const STEPS_OF_ANYONE = {
  open: [6, (phone, { bundles }) => phone.open(phone.pick([...bundles, bundles[0]]).id)],
  leave: [1, (phone) => phone.open(null)],
  sync: [8, (phone) => phone.sync()],
  move: [3, (phone) => phone.move(MOVES)],
  goOffline: [2, (phone) => (phone.isOffline = true)],
  goOnline: [4, (phone) => (phone.isOffline = false)],
  mishap: [3, (phone) => phone.mishaps.push(phone.pick(phone.network.mishaps))],
  deliverDelayed: [2, (phone) => phone.deliverDelayed()],
  restart: [1, (phone) => phone.restart()],
};

const STEPS_OF_AN_EDITOR = {
  edit: [14, (phone) => phone.edit()],
  undo: [3, (phone) => phone.undo()],
  finish: [1, (phone) => phone.finish()],
  retake: [1, (phone) => phone.retake()],
  choose: [4, (phone) => phone.choose()],
};

/** A whole bundle in one go, which chance alone seldom gets to the end of. */
async function tallyOnPhone(phone, { network }) {
  phone.pick([STEPS_OF_ANYONE.goOffline, STEPS_OF_ANYONE.mishap])[1](phone);
  const steps = { ...STEPS_OF_AN_EDITOR, ...STEPS_WITH_NO_SIGNAL };
  for (const name of [phone.pick(["measure", "retake"]), "analyse", "edit", "finish"]) {
    await steps[name][1](phone);
    await network.untilQuiet();
  }
}

// Added in half of the walks.
const STEPS_WITH_NO_SIGNAL = {
  tallyOnPhone: [4, tallyOnPhone],
  measure: [1, (phone) => phone.measure()],
  analyse: [5, (phone) => phone.analyse({ isUsable: phone.pick([true, true, true, phone.isAlone]) })],
};

const weighted = (steps) => Object.entries(steps).flatMap(([name, [weight, act]]) => Array(weight).fill([name, act]));

const isToldOfAColleague = ({ screen: { measurement, editor }, app }) =>
  measurement?.upload?.refusal?.code === "version_conflict" || Boolean(editor && app.asksToApplyAgain(editor));

test.each(SEEDS)(
  "walk %i: all work is on the server or shown to its author, and none is undone unseen",
  async (seed) => {
    const world = await newWorld(seed);
    const { phones, network, ledger, pick } = world;
    const [measurer, supervisor] = phones;
    // In some walks the supervisor only moves bundles on, so that any conflict is the measurer's with themself.
    const editors = seed % 4 === 0 ? [measurer] : phones;
    measurer.isAlone = editors.length === 1;
    const editorSteps = { ...STEPS_OF_AN_EDITOR, ...(seed % 8 >= 4 && STEPS_WITH_NO_SIGNAL) };
    const trail = [];
    const faults = [];

    for (let step = 0; step < STEPS; step++) {
      const phone = pick(phones);
      const [name, act] = pick(weighted({ ...STEPS_OF_ANYONE, ...(editors.includes(phone) && editorSteps) }));
      trail.push(`${phone.name} ${name}`);
      await act(phone, world);
      await network.untilQuiet();
      if (editors.length === 1 && isToldOfAColleague(measurer)) faults.push(`A false conflict at step ${step}`);
    }
    if (seed % 5 === 0) supervisor.move(["delete"]);
    await network.untilQuiet();
    await comeToRest(world);

    const hidden = ledger.debts().filter((debt) => !debt.phone.shows(debt));
    faults.push(...ledger.undoneUnseen, ...phones.flatMap((phone) => phone.submissionFaults()));
    faults.push(
      ...hidden.map(({ phone, fact, isWanted }) => `The ${phone.name} lost ${isWanted ? "" : "undoing "}${fact}`),
    );
    for (const phone of phones) {
      const { summaries } = phone.app.useMeasurementsStore.getState();
      const isBehind = [...ledger.onServer].some(([id, bundle]) => summaries.get(id)?.version !== bundle?.version);
      if (isBehind) faults.push(`The ${phone.name}'s list is not the server's`);
      phone.stop();
    }
    expect(faults.length > 0 ? [...faults, `After: ${trail.join(", ")}`] : []).toEqual([]);
  },
);
