import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { can } from "../../../../core/rights.js";
import { sum } from "../../../../core/statistics.js";
import { headlineOf } from "../../../../core/tally.js";
import { bundleCodeKey } from "../../../../core/validation.js";
import { newestFirst, withUpload } from "../../utils/queuedBundle";
import { riskiestFirst } from "../../utils/review";
import { speciesKey } from "../../utils/species";

/** What can wait for a user's hand. A banner counts by the same test that then filters the list. */
export const TASKS = {
  refused: (bundle) => Boolean(bundle.upload?.refusal),
  failed: (bundle, user) => bundle.status === "failed" && bundle.createdBy === user.id,
  redo: (bundle, user) => bundle.status === "redo_requested" && can("reopen", user, bundle),
  review: (bundle, user) => bundle.status === "submitted" && user.role === "supervisor",
};

/** The filters that pick one value, each with the key by which bundles agree in it. */
export const FACETS = {
  species: (bundle) => speciesKey(bundle.species),
  thickness: (bundle) => bundle.thicknessMm,
  grade: (bundle) => bundle.grade?.toLowerCase(),
  measurer: (bundle) => bundle.createdBy,
};

/**
 * `task` is a key of TASKS. Each of FACETS is null, or a bundle that has the wanted value. `period` is null, {days} for
 * the last so many days, or {from, to} with a Date or null at each end.
 */
export const NO_FILTER = {
  search: "",
  task: null,
  status: null,
  period: null,
  mineOnly: false,
  ...Object.fromEntries(Object.keys(FACETS).map((name) => [name, null])),
};

export const isFiltered = (filter) => Object.keys(NO_FILTER).some((key) => filter[key] !== NO_FILTER[key]);

/** The account's bundles and those that wait for upload, newest first. */
export function listBundles(summaries, queue) {
  const bundles = new Map(summaries);
  for (const item of queue) bundles.set(item.measurementId, withUpload(summaries.get(item.measurementId), item));
  return [...bundles.values()].sort(newestFirst);
}

/** One bundle for each value that a facet has among them. */
export function examplesOf(facet, bundles) {
  const keyOf = FACETS[facet];
  return [...new Map(bundles.filter(keyOf).map((bundle) => [keyOf(bundle), bundle])).values()];
}

// Whole days of the phone's time zone, as ISO times.
function boundsOf(period, now) {
  const from = period?.days ? subDays(now, period.days - 1) : period?.from;
  return { earliest: from && startOfDay(from).toISOString(), latest: period?.to && endOfDay(period.to).toISOString() };
}

// Folding 5,000 codes on each keystroke would make typing lag.
const codeKeys = new WeakMap();
function codeKeyOf(bundle) {
  if (!codeKeys.has(bundle)) codeKeys.set(bundle, bundleCodeKey(bundle.bundleCode));
  return codeKeys.get(bundle);
}

/** The code itself comes first, then those that begin with it, then the rest. */
function closestFirst(bundles, search) {
  const rankOf = (key) => Number(key !== search) + Number(!key.startsWith(search));
  return [0, 1, 2].flatMap((rank) => bundles.filter((bundle) => rankOf(codeKeyOf(bundle)) === rank));
}

/** The bundles that pass a filter. Archived ones are out of the inventory, and show only by status or by search. */
export function filterBundles(bundles, filter, user, now) {
  const search = bundleCodeKey(filter.search);
  const facets = Object.keys(FACETS).filter((name) => filter[name]);
  const { earliest, latest } = boundsOf(filter.period, now);
  const hasStatus = ({ status }) => (filter.status ? status === filter.status : search || status !== "archived");
  const passing = bundles.filter(
    (bundle) =>
      hasStatus(bundle) &&
      (!filter.task || TASKS[filter.task](bundle, user)) &&
      (!filter.mineOnly || bundle.createdBy === user.id) &&
      (!earliest || bundle.createdAt >= earliest) &&
      (!latest || bundle.createdAt <= latest) &&
      facets.every((name) => FACETS[name](bundle) === FACETS[name](filter[name])) &&
      (!search || codeKeyOf(bundle).includes(search)),
  );
  const ordered = filter.task === "review" ? riskiestFirst(passing) : passing;
  return search ? closestFirst(ordered, search) : ordered;
}

/** Each bundle counts by its own rule. `rule` is the one that they all share, if any. */
export function totalsOfBundles(bundles) {
  const tallies = bundles.map(headlineOf).filter(({ pieces }) => pieces > 0);
  const total = (field) => sum(tallies.map((tally) => tally[field]));
  const [rule, ...otherRules] = new Set(tallies.map((tally) => tally.rule));
  return {
    rule: otherRules.length === 0 ? rule : undefined,
    bundleCount: bundles.length,
    boardCount: total("pieces"),
    volumeM3: total("volumeM3"),
    boardFeet: total("boardFeet"),
  };
}
