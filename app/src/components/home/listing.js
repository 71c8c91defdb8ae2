import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { can } from "../../../../core/rights.js";
import { rememberingNameKey } from "../../../../core/stock.js";
import { bundleCodeKey } from "../../../../core/validation.js";
import { newestFirst, withUpload } from "../../utils/queuedBundle";
import { riskiestFirst } from "../../utils/review";
import { searchBundles } from "./search";

/** What can wait for a user's hand. A banner counts by the same test that then filters the list. */
export const TASKS = {
  refused: (bundle) => Boolean(bundle.upload?.refusal),
  failed: (bundle, user) => bundle.status === "failed" && bundle.createdBy === user.id,
  redo: (bundle, user) => bundle.status === "redo_requested" && can("reopen", user, bundle),
  review: (bundle, user) => bundle.status === "submitted" && user.role === "supervisor",
};

const nameKey = rememberingNameKey();

/** The filters that pick one value, each with the key by which bundles agree in it. */
export const FACETS = {
  species: (bundle) => nameKey(bundle.species ?? ""),
  thickness: (bundle) => bundle.thicknessMm,
  grade: (bundle) => nameKey(bundle.grade ?? ""),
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
      facets.every((name) => FACETS[name](bundle) === FACETS[name](filter[name])),
  );
  const ordered = filter.task === "review" ? riskiestFirst(passing) : passing;
  return search ? searchBundles(ordered, search) : ordered;
}
