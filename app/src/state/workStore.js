import { useShallow } from "zustand/react/shallow";
import { persistedStore } from "./persistedStore";
import { currentUser, useUser } from "./sessionStore";

// Version 1 held one `capture`, or null.
function fromOneCapture({ byUser }) {
  const migrated = ({ capture, ...work }) => ({ captures: capture ? [capture] : [], ...work });
  return { byUser: Object.fromEntries(Object.entries(byUser).map(([id, work]) => [id, migrated(work)])) };
}

/**
 * Where each user of this phone left off: the form of their last bundle, the bundle numbers reserved for them, and
 * `captures`, the photos that were taken but not yet queued: at most one for a new bundle, and one for each retake.
 */
export const useWorkStore = persistedStore("work", { byUser: {} }, { version: 2, migrate: fromOneCapture });

const NO_WORK = {
  lastForm: null,
  lastId: null,
  // Whether the last bundle's code was typed, and not one of `numbers`.
  isOwnCode: false,
  // The account's tally rule when the last bundle was made.
  accountRule: null,
  // What has been typed into the form of the next bundle.
  entry: null,
  numbers: [],
  captures: [],
  // [{measurementId, photoId}] of the latest uploads that were discarded.
  discarded: [],
  // By measurement id; see sync/submissions.js.
  submissions: {},
  // A choice of language that the server has not heard of.
  unsentLanguage: null,
  // See losses.js.
  isRestoring: false,
  losses: [],
};

const workIn = ({ byUser }, user) => ({ ...NO_WORK, ...byUser[user?.id] });

export function useWork() {
  const user = useUser();
  return useWorkStore(useShallow((state) => workIn(state, user)));
}

/** Whether the bundle is to be submitted when the server has it. */
export function useIsSubmitting(id) {
  const user = useUser();
  const submission = useWorkStore((state) => workIn(state, user).submissions[id]);
  return Boolean(submission) && !submission.problem;
}

export const currentWork = () => workIn(useWorkStore.getState(), currentUser());

/** (work, the id of the bundle that is retaken or null for a new one) -> its capture, if there is one. */
export const captureFor = ({ captures }, retakeId) => captures.find((capture) => capture.retakeId === retakeId);

export function changeWork(changes) {
  const work = { ...currentWork(), ...changes };
  return useWorkStore.setState(({ byUser }) => ({ byUser: { ...byUser, [currentUser().id]: work } }));
}

/** What was typed for a new bundle goes when its photo has been given up, and no other taken. */
export function forgetOrphanedEntry() {
  const work = currentWork();
  if (work.entry && !captureFor(work, null)) changeWork({ entry: null });
}
