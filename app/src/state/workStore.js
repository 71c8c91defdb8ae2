import { persistedStore } from "./persistedStore";
import { currentUser, useUser } from "./sessionStore";

/**
 * Where each user of this phone left off: the form of their last bundle, the bundle numbers reserved for them, and
 * `capture`, a photo that was taken but not yet queued.
 */
export const useWorkStore = persistedStore("work", { byUser: {} });

const NO_WORK = { lastForm: null, numbers: [], capture: null };

export function useWork() {
  const user = useUser();
  return useWorkStore((work) => work.byUser[user?.id] ?? NO_WORK);
}

export const currentWork = () => useWorkStore.getState().byUser[currentUser().id] ?? NO_WORK;

export function changeWork(changes) {
  const work = { ...currentWork(), ...changes };
  return useWorkStore.setState(({ byUser }) => ({ byUser: { ...byUser, [currentUser().id]: work } }));
}
