// What the supervisor should know of a bundle before locking it, from its row in the list alone.

/**
 * The kinds of mark, the gravest first. `risk` is how much one of them weighs: an open question can put the whole total
 * out, a warning a part of it, and a doubt one board. A hand edit is only somebody's word.
 */
export const MARKS = {
  questions: { risk: 100, icon: "help-circle", tone: "danger", countIn: ({ questions }) => questions?.length },
  warnings: { risk: 10, icon: "warning", tone: "warning", countIn: ({ warnings }) => warnings?.length },
  doubts: { risk: 2, icon: "eye", tone: "warning", countIn: ({ doubtCount }) => doubtCount },
  handEdits: { risk: 1, icon: "pencil", tone: "accent", countIn: ({ handEditCount }) => handEditCount },
};

/** [{name, count, ...its entry in MARKS}] for the marks that a bundle has. */
export function marksOf(bundle) {
  const marks = Object.entries(MARKS).map(([name, mark]) => ({ ...mark, name, count: mark.countIn(bundle) }));
  return marks.filter(({ count }) => count > 0);
}

/** Whether something about the bundle has been put to a person, and nobody has looked. */
export const isUnsettled = (bundle) => bundle.questions?.length > 0 || bundle.doubtCount > 0;

/** A row that an earlier release stored has no counts, and so is not known to be clean. */
export const isClean = (bundle) => "doubtCount" in bundle && !bundle.isUnsent && marksOf(bundle).length === 0;

const riskOf = (bundle) => marksOf(bundle).reduce((sum, { risk, count }) => sum + risk * count, 0);

/** The riskiest first. Those of equal risk keep their order. */
export function riskiestFirst(bundles) {
  const ranked = bundles.map((bundle) => ({ bundle, risk: riskOf(bundle) }));
  return ranked.sort((a, b) => b.risk - a.risk).map(({ bundle }) => bundle);
}
