import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { bundleCodeKey } from "../../../core/validation.js";
import { withUpload } from "./queuedBundle";

/** `period` is null, {days} for the last so many days, or {from, to} with a Date or null at each end. */
export const NO_FILTER = { search: "", status: null, species: null, period: null, mineOnly: false };

export const isFiltered = (filter) => Object.keys(NO_FILTER).some((key) => filter[key] !== NO_FILTER[key]);

// ISO times in UTC sort as text.
export const newestFirst = (a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt);

/** The account's bundles and those that wait for upload, newest first. */
export function listBundles(summaries, queue) {
  const bundles = new Map(summaries);
  for (const item of queue) bundles.set(item.measurementId, withUpload(summaries.get(item.measurementId), item));
  return [...bundles.values()].sort(newestFirst);
}

const speciesKey = (species) => species?.toLowerCase();

/** Each species among the bundles once, whatever its case, in alphabetical order. */
export function speciesAmong(bundles) {
  const byKey = new Map(bundles.filter(({ species }) => species).map(({ species }) => [speciesKey(species), species]));
  return [...byKey.values()].sort((a, b) => a.localeCompare(b));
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

/** The bundles that pass a filter. Archived ones are out of the inventory, and show only by status or by search. */
export function filterBundles(bundles, filter, userId, now = new Date()) {
  const search = bundleCodeKey(filter.search);
  const species = speciesKey(filter.species);
  const { earliest, latest } = boundsOf(filter.period, now);
  const hasStatus = ({ status }) => (filter.status ? status === filter.status : search || status !== "archived");
  return bundles.filter(
    (bundle) =>
      hasStatus(bundle) &&
      (!filter.mineOnly || bundle.createdBy === userId) &&
      (!earliest || bundle.createdAt >= earliest) &&
      (!latest || bundle.createdAt <= latest) &&
      (!species || speciesKey(bundle.species) === species) &&
      (!search || codeKeyOf(bundle).includes(search)),
  );
}

export function totalsOfBundles(bundles) {
  const total = (field) => bundles.reduce((sum, bundle) => sum + bundle[field], 0);
  return {
    bundleCount: bundles.length,
    boardCount: total("boardCount"),
    volumeM3: total("volumeM3"),
    boardFeet: total("boardFeet"),
  };
}
