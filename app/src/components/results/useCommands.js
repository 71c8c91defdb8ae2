import { useEffect, useMemo, useState } from "react";
import { BROWSING, COMMANDS, stateOf } from "../../editing/commands";
import { useStableCallback } from "../../hooks/useStableCallback";
import { haptics } from "../../utils/haptics";

const NOTICE_MS = 3500;

/**
 * Carries out the Results screen's COMMANDS on an editor, while `question` (or null) is asked.
 * Returns their `state`, the `commands` without the state argument (always the same functions, so that memoised rows
 * stay as they are), the `notice` to show, and the last request to `reveal` a board.
 */
export function useCommands(editor, question) {
  const [mode, setMode] = useState(BROWSING);
  const [notice, setNotice] = useState(null);
  const [reveal, setReveal] = useState(null);
  const { tally, isEditable, apply } = editor;
  const state = useMemo(() => stateOf(tally, mode, isEditable, question), [tally, mode, isEditable, question]);

  const carryOut = useStableCallback((command, values) => {
    const outcome = command(state, ...values);
    if (outcome.edit && !isEditable) return;
    if (outcome.edit) apply(outcome.edit);
    if (outcome.reveal) setReveal(outcome.reveal);
    setMode(outcome.mode ?? state.mode);
    setNotice(outcome.notice ?? null);
    if (outcome.edit) haptics.commit();
    else if (outcome.mode) haptics.select();
  });

  const commands = useMemo(() => {
    const bound = Object.entries(COMMANDS).map(([name, command]) => [name, (...values) => carryOut(command, values)]);
    return Object.fromEntries(bound);
  }, [carryOut]);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => setNotice(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return { state, commands, notice, reveal };
}
