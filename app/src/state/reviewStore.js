import { create } from "zustand";
import { useMeasurementsStore } from "./measurementsStore";

/** The ids of the bundles that the supervisor is going through, in the order in which Home listed them. */
const useReviewStore = create(() => ({ ids: [] }));

export const setReviewList = (bundles) => useReviewStore.setState({ ids: bundles.map(({ id }) => id) });

export const useIsReviewing = (id) => useReviewStore(({ ids }) => ids.includes(id));

/** The id of the next one after `id` that still waits for review, or undefined. */
export function nextToReview(id) {
  const { ids } = useReviewStore.getState();
  const { summaries } = useMeasurementsStore.getState();
  return ids.slice(ids.indexOf(id) + 1).find((other) => summaries.get(other)?.status === "submitted");
}
