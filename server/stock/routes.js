import { z } from "zod";
import { loadAccount } from "../account/queries.js";
import { integer, listOf, object } from "../http/schema.js";
import { amountFields, summaryFields } from "../measurements/schemas.js";
import { readStock, readStockBundles } from "./ledger.js";
import { asOf, productQuery } from "./requests.js";

const tags = ["stock"];
const { id, bundleCode, species, grade, thicknessMm, thicknessInQuarters, units } = summaryFields;
export const totalsReply = object({ bundles: integer, ...amountFields });
const row = object({ species, grade, thicknessMm, ...totalsReply.properties, units, thicknessInQuarters });

export async function stockRoutes(app) {
  app.get(
    "/stock",
    {
      schema: {
        summary: "What is submitted or locked and has not been shipped, by product, now or at a past time",
        tags,
        querystring: z.object({ asOf }),
        response: { 200: object({ rows: listOf(row), totals: totalsReply }) },
      },
    },
    async ({ user, query }) => readStock(app.db, await loadAccount(app.db, user.accountId), query.asOf),
  );

  app.get(
    "/stock/bundles",
    {
      schema: {
        summary: "The bundles behind one row of the stock",
        tags,
        querystring: productQuery,
        response: { 200: object({ bundles: listOf(object({ id, bundleCode, ...amountFields })) }) },
      },
    },
    async ({ user, query }) => ({ bundles: await readStockBundles(app.db, user.accountId, query) }),
  );
}
