import { useState } from "react";
import { LIMITS } from "../../../../core/limits.js";
import { loadingRefusal } from "../../../../core/stock.js";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { haptics } from "../../utils/haptics";
import { whyNotLoadable } from "./refusals";

const NOTHING = { ids: new Set(), refusal: null };

/** Bundles that are picked for a load. `refusal` says why the last one could not be. */
export function useSelection() {
  const summaries = useMeasurementsStore((cache) => cache.summaries);
  const [{ ids, refusal }, setSelection] = useState(NOTHING);
  const has = ({ id }) => ids.has(id);

  function add(bundles) {
    const refusal = bundles.map((bundle, i) => whyNotLoadable(bundle, { count: ids.size + i })).find(Boolean);
    if (!refusal) haptics.select();
    setSelection({ refusal, ids: refusal ? ids : new Set([...ids, ...bundles.map(({ id }) => id)]) });
  }

  function remove(bundles) {
    const unwanted = new Set(bundles.map(({ id }) => id));
    setSelection({ ...NOTHING, ids: new Set([...ids].filter((id) => !unwanted.has(id))) });
  }

  const freeAmong = (bundles) => bundles.filter((bundle) => !has(bundle) && !loadingRefusal(bundle));
  const hasAll = (bundles) => bundles.some(has) && freeAmong(bundles).length === 0;
  return {
    bundles: [...ids].flatMap((id) => summaries.get(id) ?? []),
    refusal,
    has,
    hasAll,
    toggle: (bundle) => (has(bundle) ? remove([bundle]) : add([bundle])),
    // One over the limit is enough to be refused.
    toggleAll: (bundles) =>
      hasAll(bundles) ? remove(bundles) : add(freeAmong(bundles).slice(0, LIMITS.loadBundles.max + 1)),
    clear: () => setSelection(NOTHING),
  };
}
