import { z } from "zod";
import { withAmount } from "../../core/stock.js";
import { inSnapshot } from "../database/snapshot.js";
import { idParams } from "../http/validation.js";
import { readLoad } from "../loads/queries.js";
import { findOwnSummaries, loadMeasurement, loadSummary, withDetails } from "../measurements/queries.js";
import { requireAllowed } from "../measurements/workflow.js";
import { readStock } from "../stock/ledger.js";
import { asOf } from "../stock/requests.js";

// The outlines of a whole load may not fit in memory, and its list needs only the grids.
const BUNDLES_AT_ONCE = 25;

async function readLoadWithGrids(trx, accountId, id) {
  const load = await readLoad(trx, accountId, id);
  const waiting = await findOwnSummaries(trx, accountId, load.measurementIds);
  const bundles = [];
  while (waiting.length > 0) {
    const summaries = waiting.splice(0, BUNDLES_AT_ONCE);
    const details = await withDetails(trx, summaries);
    bundles.push(...summaries.map((summary, i) => withAmount({ ...summary, tally: details[i].tally })));
  }
  return { load, bundles };
}

/**
 * What can be exported, under the names of formats.js. Both functions get `(app, user, request)`, where the request is
 * the values of `params` and `options`, with `format` and `timeZone`. `identify` throws unless the user may have the
 * document, and resolves to `{kind, name}` for its file's name, with its `version` if it has one. `read` also gets the
 * account, and resolves to the content.
 */
export const DOCUMENTS = {
  tally: {
    title: "a measurement's tally",
    path: "/measurements/:id",
    params: idParams,
    async identify({ db }, user, { id }) {
      const measurement = await loadSummary(db, user.accountId, id);
      requireAllowed("export", user, measurement);
      return { kind: "bundle", name: measurement.bundleCode, version: measurement.version };
    },
    async read({ db, photos }, user, { id, format }) {
      const measurement = await loadMeasurement(db, user.accountId, id);
      requireAllowed("export", user, measurement);
      return { measurement, photoPath: format === "pdf" ? await photos.rendition(measurement, "preview") : null };
    },
  },

  packingList: {
    title: "a load's packing list",
    path: "/loads/:id",
    params: idParams,
    access: "supervisor",
    async identify({ db }, user, { id }) {
      const { number, version } = await readLoad(db, user.accountId, id);
      return { kind: "load", name: String(number), version };
    },
    read: ({ db }, user, { id }) => inSnapshot(db, (trx) => readLoadWithGrids(trx, user.accountId, id)),
  },

  stock: {
    title: "the stock",
    path: "/stock",
    params: z.object({}),
    options: { asOf },
    identify: (app, user, { asOf = Date.now(), timeZone }) => ({
      kind: "stock",
      // Swedish dates are those of ISO 8601.
      name: new Date(asOf).toLocaleDateString("sv", { timeZone }),
    }),
    read: async ({ db }, user, { asOf }, account) => ({
      stock: await readStock(db, account, asOf),
      asOf: asOf ?? new Date().toISOString(),
    }),
  },
};
