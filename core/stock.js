// What a yard has, by product: a species, a thickness and a grade. An amount is {bundles, pieces, volumeM3, boardFeet}.
import { isPublished } from "./rights.js";
import { groupBy, maxBy, sum } from "./statistics.js";
import { headlineOf } from "./tally.js";
import { bundleThickness } from "./tally-text.js";
import { nameKey } from "./validation.js";

const AMOUNT_FIELDS = ["bundles", "pieces", "volumeM3", "boardFeet"];

export const isInStock = (bundle) => isPublished(bundle) && !bundle.shippedAt;

/** Why a bundle cannot join the load with this id, as an error code; or null. */
export function loadingRefusal(bundle, loadId) {
  if (bundle.load && bundle.load.id !== loadId) return "already_on_load";
  return isPublished(bundle) ? null : "not_in_stock";
}

/** A bundle counts by its own rule. */
const amountOf = (bundle) => ({ bundles: 1, ...headlineOf(bundle) });

export const withAmount = (bundle) => ({ ...bundle, ...amountOf(bundle) });

/** Their sum. Its `rule` is the one that they all share, if any, by which it is then written. */
export function totalOf(amounts) {
  const [rule, ...others] = new Set(amounts.filter(({ pieces }) => pieces > 0).map((amount) => amount.rule));
  const sums = AMOUNT_FIELDS.map((field) => [field, sum(amounts.map((amount) => amount[field]))]);
  return { ...Object.fromEntries(sums), rule: others.length === 0 ? rule : undefined };
}

export const totalOfBundles = (bundles) => totalOf(bundles.map(amountOf));

/** Two bundles are of one product when their keys are the same. */
export const productKey = ({ species, thicknessMm, grade }, keyOf = nameKey) =>
  `${keyOf(species)} ${thicknessMm} ${keyOf(grade ?? "")}`;

/** Such as "Red oak · 4/4 in · FAS". */
export const productName = (product, language) =>
  [product.species, bundleThickness(product, language), product.grade].filter(Boolean).join(" · ");

/** The value that most bundles have. A tie goes by the value, so that the lots' order does not matter. */
function commonest(lots, field) {
  const groups = groupBy(lots, (lot) => lot[field]);
  return maxBy([...groups.keys()].sort(), (value) => sum(groups.get(value).map(({ bundles }) => bundles)));
}

/** Gives one spelling for all that mean the same: the listed one, or else the commonest. */
function speller(lots, field, listed, keyOf) {
  const groups = groupBy(lots, (lot) => keyOf(lot[field] ?? ""));
  const spellings = new Map([
    ...[...groups].map(([key, group]) => [key, commonest(group, field)]),
    ...listed.map((name) => [keyOf(name), name]),
  ]);
  return (lot) => spellings.get(keyOf(lot[field] ?? ""));
}

/** A `nameKey` for long lists: folding a name is slow, and a yard has few names. */
export function rememberingNameKey() {
  const keys = new Map();
  return (name) => keys.get(name) ?? keys.set(name, nameKey(name)).get(name);
}

const { compare } = new Intl.Collator("en", { numeric: true });

/**
 * Adds up `lots`, which each have a product and an amount. `lists` are an account's `species` and `grades`.
 * -> [{species, thicknessMm, grade, units, thicknessInQuarters, ...amount, lots}], in the order of the first three.
 */
export function byProduct(lots, lists) {
  const keyOf = rememberingNameKey();
  const speciesOf = speller(lots, "species", lists?.species ?? [], keyOf);
  const gradeOf = speller(lots, "grade", lists?.grades ?? [], keyOf);
  return [...groupBy(lots, (lot) => productKey(lot, keyOf)).values()]
    .map((group) => ({
      species: speciesOf(group[0]),
      thicknessMm: group[0].thicknessMm,
      grade: gradeOf(group[0]),
      units: commonest(group, "units"),
      thicknessInQuarters: group.some((lot) => lot.thicknessInQuarters),
      ...totalOf(group),
      lots: group,
    }))
    .sort(
      (a, b) => compare(a.species, b.species) || a.thicknessMm - b.thicknessMm || compare(a.grade ?? "", b.grade ?? ""),
    );
}

/** Bundles by their codes, with 9 before 10. */
export const inCodeOrder = (bundles) => [...bundles].sort((a, b) => compare(a.bundleCode, b.bundleCode));
