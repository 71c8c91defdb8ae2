import { useMemo } from "react";
import { fateOf, reconcile } from "../editing/fate";
import { NO_HISTORY } from "../editing/history";
import { useStoredEdits } from "../state/editsStore";
import { useUser } from "../state/sessionStore";

/** The {history, fate} of the user's corrections of the bundle `id`. `measurement` is null when it is gone. */
export function useUnsentEdits(id, measurement) {
  const user = useUser();
  const stored = useStoredEdits(user.id, id)?.history ?? NO_HISTORY;
  const history = useMemo(() => (measurement?.survey ? reconcile(stored, measurement) : stored), [stored, measurement]);
  return { history, fate: fateOf(history, measurement, user) };
}
