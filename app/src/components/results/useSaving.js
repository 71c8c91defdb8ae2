import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { isPhoneDraft } from "../../../../core/origin.js";
import { can, refusalOf } from "../../../../core/rights.js";
import { isStale } from "../../api/client";
import { performAction } from "../../api/measurements";
import { leadsToSubmit } from "../../editing/fate";
import { isOnline, useOnline } from "../../state/connectionStore";
import { useUser } from "../../state/sessionStore";
import { pushEdits } from "../../sync/pushEdits";
import { submitWhenOnline, withdrawSubmission } from "../../sync/submissions";
import { haptics } from "../../utils/haptics";
import { useAction } from "../../hooks/useAction";

// So that Home and colleagues see a draft's totals at once. If this fails, the next sync sends them.
const sendDrafts = () => isOnline() && pushEdits().catch(() => {});

/**
 * The Results screen's main action: `kind` is "submit" for a draft or one's own redo, and otherwise "save".
 * A tally that a phone made `waits` for the server if it must, and is then submitted by the sync.
 * `finish` sends the edits and leads to Detail. `isOvertaken` asks for `reload`; any other failure is in `error`.
 */
export function useSaving(measurement, editor, reloadMeasurement) {
  const navigation = useNavigation();
  const user = useUser();
  const online = useOnline();
  const { run, busy, error, clearError } = useAction();
  const lastTry = useRef(null);
  const submits = leadsToSubmit(user, measurement);
  const waits = submits && (Boolean(measurement.upload) || (!online && isPhoneDraft(measurement)));
  const asDraft = { ...measurement, status: "draft", boardCount: editor.tally.boardCount };
  const isRefused = submits && refusalOf("submit", user, asDraft);

  useEffect(() => {
    const stops = ["blur", "beforeRemove"].map((event) => navigation.addListener(event, sendDrafts));
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  function goOn() {
    haptics.commit();
    navigation.popTo("Detail", { id: measurement.id });
  }

  const finish = () =>
    run(async () => {
      lastTry.current = { submits };
      if (waits) return submitWhenOnline(measurement, editor.tally).then(goOn);
      let saved = await editor.send();
      if (submits && can("reopen", user, saved)) saved = await performAction("reopen", saved);
      if (submits) await performAction("submit", saved);
      withdrawSubmission(measurement.id);
      return goOn();
    });

  // When no reply came, a later sync may show that it had worked after all.
  const goOnIfDone = useEffectEvent(() => {
    const isDone = error?.status === 0 && !editor.hasUnsent && !(lastTry.current.submits && submits);
    if (isDone && navigation.isFocused()) goOn();
  });
  useEffect(() => void goOnIfDone(), [measurement.version, error]);

  async function reload() {
    if (await reloadMeasurement()) clearError();
  }

  const isOvertaken = Boolean(error) && isStale(error);
  return {
    kind: submits ? "submit" : "save",
    waits,
    isPossible: (online || waits) && !isRefused && editor.isEditable && (submits || editor.hasUnsent),
    busy,
    finish,
    isOvertaken,
    reload,
    error: isOvertaken ? null : (error ?? editor.refusal),
    clearError,
  };
}
