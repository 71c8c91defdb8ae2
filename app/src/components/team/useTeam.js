import { useEffect, useMemo, useState } from "react";
import { fetchProfile } from "../../api/account";
import { fetchIntegration } from "../../api/integration";
import { fetchTeam, fetchTeamLog } from "../../api/team";
import { useReconnections } from "../../state/connectionStore";
import { singleFlight } from "../../utils/concurrency";
import { useAction } from "../../hooks/useAction";

// Often enough to see a colleague, who stands beside the supervisor, join.
const REFRESH_INTERVAL_MS = 5000;
const LATEST_EVENTS = 5;

/** -> {users, invites, events, keyKnownTo} */
async function loadTeam() {
  const loading = [fetchTeam(), fetchTeamLog({ limit: LATEST_EVENTS }), fetchIntegration()];
  const [team, events, { keyKnownTo }] = await Promise.all(loading);
  return { ...team, events, keyKnownTo };
}

const membershipOf = (team) => JSON.stringify([team?.users, team?.invites]);

/** The team, kept fresh. `change(request)` sends one of api/team's requests, then loads the team and the user's role. */
export function useTeam() {
  const reconnections = useReconnections();
  const [{ team, loadError }, setLoaded] = useState({ team: null, loadError: null });
  const { run, busy, error } = useAction();

  // One load at a time, so that a slow reply cannot undo a later one on screen.
  const reload = useMemo(
    () =>
      singleFlight(() =>
        loadTeam().then(
          (fresh) => {
            setLoaded({ team: fresh, loadError: null });
            return fresh;
          },
          (failure) => setLoaded((loaded) => ({ ...loaded, loadError: failure })),
        ),
      ),
    [],
  );

  useEffect(() => {
    reload();
    const timer = setInterval(reload, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [reload, reconnections]);

  const change = (request) =>
    run(async () => {
      const silence = await request().then(
        () => null,
        (failure) => (failure.status === 0 ? failure : Promise.reject(failure)),
      );
      if ((await fetchProfile()).role !== "supervisor") return;
      const fresh = await reload();
      // When no reply came, the team itself shows whether it worked.
      if (silence && membershipOf(fresh ?? team) === membershipOf(team)) throw silence;
    });

  return { team, loadError, reload, change, busy, error };
}
