import { bundleCodeKey } from "../../../../core/validation.js";
import { i18n } from "../../i18n";

// Folding 5,000 bundles' texts on each keystroke would make typing lag.
const keysByBundle = new WeakMap();

/** What a search looks through, folded as codes are: {code, words}. */
export function searchKeysOf(bundle) {
  if (!keysByBundle.has(bundle)) {
    const words = [bundle.load?.customer, bundle.notes].filter(Boolean).map(bundleCodeKey).join(" ");
    keysByBundle.set(bundle, { code: bundleCodeKey(bundle.bundleCode), words });
  }
  return keysByBundle.get(bundle);
}

/** The number in "7", "#7" or "Load 7"; null for any other search. */
function loadNumberIn(search) {
  const number = Number(/\d+/.exec(search));
  const spellings = [`${number}`, `#${number}`, bundleCodeKey(i18n.t("loads.name", { number }))];
  return spellings.includes(search) ? number : null;
}

/**
 * The bundles that match a folded search. The code itself comes first, then those that begin with it or hold it, then
 * those of that load, or with all of its words in their customer and notes.
 */
export function searchBundles(bundles, search) {
  const loadNumber = loadNumberIn(search);
  const wanted = search.split(" ");
  const [exact, beginning, holding, others] = [[], [], [], []];
  for (const bundle of bundles) {
    const { code, words } = searchKeysOf(bundle);
    if (code === search) exact.push(bundle);
    else if (code.startsWith(search)) beginning.push(bundle);
    else if (code.includes(search)) holding.push(bundle);
    else if (bundle.load?.number === loadNumber || wanted.every((word) => words.includes(word))) others.push(bundle);
  }
  return [exact, beginning, holding, others].flat();
}
