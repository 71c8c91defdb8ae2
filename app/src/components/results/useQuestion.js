import { useEffect } from "react";
import { fetchAccount } from "../../api/account";
import { questionsBeforeSubmit } from "../../editing/asking";
import { useAccount } from "../../state/sessionStore";

/** The question to ask now, or null. Only a bundle that is on its way to Submit is asked for the markers' side. */
export function useQuestion(measurement, { tally, mayEdit, isHeld }, saving) {
  const account = useAccount();

  // The server passes this answer on to the account, and the next bundle may start before the next sync.
  const savedSideMm = measurement.answers?.scale;
  useEffect(() => {
    if (savedSideMm) fetchAccount().catch(() => {});
  }, [savedSideMm]);

  if (!mayEdit || isHeld) return null;
  const current = { survey: measurement.survey, ...tally.form, ...tally.choices, questions: tally.questions };
  return questionsBeforeSubmit(current, saving.kind === "submit" ? account : null)[0] ?? null;
}
