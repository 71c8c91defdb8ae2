import { LIMITS } from "../../../../core/limits.js";
import { loadingRefusal } from "../../../../core/stock.js";
import { problemText } from "../../../../core/validation.js";
import { i18n } from "../../i18n";

/** Why a bundle cannot join a load that has `count` of them, as a sentence that names it; or null. */
export function whyNotLoadable(bundle, { loadId, count }) {
  const { bundleCode: code, load, status } = bundle;
  const refusal = loadingRefusal(bundle, loadId);
  if (refusal === "already_on_load") return i18n.t("loads.refusals.onLoad", { code, number: load.number });
  if (refusal) return i18n.t("loads.refusals.status", { code, status: i18n.t(`trade.statuses.${status}`) });
  return count >= LIMITS.loadBundles.max ? problemText("load_bundles_count", i18n.language) : null;
}
