import { queueWebhookMessage } from "../integration/outbox.js";
import { noteDeletionOnLoad } from "../loads/queries.js";
import { recordStockChange } from "../stock/ledger.js";

/**
 * Each is called as `listener(trx, {before, after})` inside the transaction of every change to a measurement, so what
 * it writes is committed with the change or not at all. Both are summaries; `before` is null for an upload, and
 * `after` for a deletion.
 */
export const CHANGE_LISTENERS = [queueWebhookMessage, recordStockChange, noteDeletionOnLoad];
