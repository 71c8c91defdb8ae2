import { useMemo } from "react";
import { tallyAfter } from "../../editing/edits";
import { fateOf, isHeld } from "../../editing/fate";
import { hasUnsent } from "../../editing/history";
import { useOwnQueue } from "../../hooks/useOwnQueue";
import { useEditsStore } from "../../state/editsStore";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { useUser } from "../../state/sessionStore";
import { figuresOf } from "../../utils/queuedBundle";
import { listBundles } from "./listing";

function unsentAmong(bundles, entries, user) {
  return Object.entries(entries ?? {})
    .filter(([, { history }]) => hasUnsent(history))
    .map(([id, { history }]) => {
      const bundle = bundles.find((candidate) => candidate.id === id);
      const { bundleCode } = bundle ?? history.base ?? {};
      return { id, history, fate: fateOf(history, bundle, user), bundleCode, status: bundle?.status };
    });
}

const figuresByHistory = new WeakMap();

function correctedFigures(history) {
  if (!figuresByHistory.has(history)) {
    const tally = tallyAfter(history.base, history.done);
    figuresByHistory.set(history, { ...tally.form, ...figuresOf(tally) });
  }
  return figuresByHistory.get(history);
}

/** A row shows what Results would: the corrected figures, unless the corrections are held or their photo is replaced. */
function withUnsent(bundle, { history, fate }) {
  const isCorrected = history.base && !isHeld(fate) && (bundle.upload?.kind !== "retake" || bundle.upload.analysed);
  return { ...bundle, ...(isCorrected && correctedFigures(history)), isUnsent: true };
}

/**
 * Home's `bundles`, newest first, the same as `stored` without the user's corrections, and those corrections as
 * `unsent`: [{id, history, fate, bundleCode, status}].
 * They are left out unless Home `isShown`, so that an edit on Results does not redraw the list beneath it.
 */
export function useBundles(isShown) {
  const user = useUser();
  const queue = useOwnQueue();
  const summaries = useMeasurementsStore((cache) => cache.summaries);
  const hasWholeList = useMeasurementsStore((cache) => cache.cursor !== null);
  const entries = useEditsStore((byUser) => (isShown ? byUser[user.id] : undefined));
  const stored = useMemo(() => listBundles(summaries, queue), [summaries, queue]);

  return useMemo(() => {
    const unsent = unsentAmong(stored, entries, user).filter(({ fate }) => hasWholeList || fate !== "deleted");
    if (unsent.length === 0) return { bundles: stored, stored, unsent };
    const byId = new Map(unsent.map((work) => [work.id, work]));
    const bundles = stored.map((bundle) => (byId.has(bundle.id) ? withUnsent(bundle, byId.get(bundle.id)) : bundle));
    return { bundles, stored, unsent };
  }, [stored, entries, user, hasWholeList]);
}
