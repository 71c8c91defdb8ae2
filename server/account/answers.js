import { isDeepStrictEqual } from "node:util";
import { habitsAfter, habitualAnswers } from "../../core/habits.js";
import { loadAccount, updateAccount } from "./queries.js";

/** Resolves to the answers that the account has already given to a new tally's questions. */
export const recallAnswers = async (trx, accountId, tally) => habitualAnswers(await loadAccount(trx, accountId), tally);

/** Has the account follow the answers that an edit of the measurement `before` gives, or takes back. */
export async function rememberAnswers(trx, before, answers) {
  if (isDeepStrictEqual(answers, before.answers)) return;
  const account = await loadAccount(trx, before.accountId);
  await updateAccount(trx, before.accountId, habitsAfter(account, before, answers));
}
