// Keeps account of a walk without the app's help. A fact is one thing that somebody entered, as text, such as
// "grade 17". Each typed value is used once, so a fact tells whose it is.
import { centroid } from "../../../core/geometry.js";
import { boardAt } from "../../../core/selection.js";

export const FORM_FIELDS = ["grade", "notes", "species"];

/** The facts of a measurement, or of an editor's tally. */
export function factsOf({ form, choices, ...measurement }) {
  const fields = form ?? measurement;
  const { chosenStacks, answers, tape } = choices ?? measurement;
  const boards = [...(measurement.boards ?? []), ...(measurement.leftOut ?? [])];
  const ofBoard = ({ id, polygon, deleted, source, widthTyped, widthMm }) => {
    // A board that was split is deleted too, but its wood still counts.
    if (deleted) return boardAt(boards, centroid(polygon), 3) ? [] : [`deleted ${id}`];
    return [source === "manual" && `part ${id}`, widthTyped && `width ${widthMm}`].filter(Boolean);
  };
  return [
    ...FORM_FIELDS.filter((name) => /^\d+$/.test(fields[name])).map((name) => `${name} ${fields[name]}`),
    ...boards.flatMap(ofBoard),
    ...(chosenStacks ? [`stacks ${chosenStacks}`] : []),
    ...(answers?.scale ? [`answer ${answers.scale}`] : []),
    ...(tape ? [`tape ${tape.widthMm}`] : []),
    ...(measurement.photoId && measurement.photoId !== measurement.id ? [`photo ${measurement.photoId}`] : []),
  ];
}

/** Whether two people can enter the same fact, since it holds no typed value. */
export const isAnyones = (fact) => /^(deleted|stacks) /.test(fact);

export const without = (facts, others) => facts.filter((fact) => !others.includes(fact));

export function createLedger(bundles) {
  const onServer = new Map(bundles.map((bundle) => [bundle.id, bundle]));
  const factsByVersion = new Map();
  const released = new Set();
  // {phone, id, fact, isWanted, edit}: what the server has yet to show, or to stop showing.
  let debts = [];

  const isMet = ({ id, fact, isWanted }) => factsOf(onServer.get(id) ?? {}).includes(fact) === isWanted;

  const ledger = {
    onServer,
    /** Each saved value that a phone undid without its user having meant to. */
    undoneUnseen: [],
    /** [{phone, id, volumeM3}] for each submission that the server took. */
    submissions: [],
    debts: () => debts,
    factsAt: ({ id, version }) => factsByVersion.get(`${id} ${version}`) ?? [],

    owe(debt) {
      if (!isMet(debt)) debts.push(debt);
    },

    /** The user has knowingly given up their own work that passes `test`. */
    forgive(phone, id, test) {
      debts = debts.filter((debt) => !(debt.phone === phone && debt.id === id && test(debt)));
    },

    /** The user had these facts before their eyes, and replaced them. */
    release(phone, facts) {
      for (const fact of facts) released.add(`${phone.name} ${fact}`);
    },

    onWrite(phone, id, measurement) {
      // Deleting a bundle asks first, and says that all of it goes.
      const undone = measurement ? without(factsOf(onServer.get(id) ?? {}), factsOf(measurement)) : [];
      const unseen = undone.filter((fact) => !released.has(`${phone.name} ${fact}`));
      ledger.undoneUnseen.push(...unseen.map((fact) => `The ${phone.name} undid ${fact}`));
      if (onServer.get(id)?.status === "draft" && measurement?.status === "submitted") {
        ledger.submissions.push({ phone, id, volumeM3: measurement.volumeM3 });
      }
      onServer.set(id, measurement);
      if (measurement) factsByVersion.set(`${id} ${measurement.version}`, factsOf(measurement));
      debts = debts.filter((debt) => !isMet(debt));
    },
  };
  return ledger;
}
