import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { isOffered, refusalOf } from "../../../core/rights.js";
import { performAction } from "../api/measurements";
import { useOnline } from "../state/connectionStore";
import { useUser } from "../state/sessionStore";
import { haptics } from "../utils/haptics";
import { useAction } from "./useAction";

// These mean that the bundle moved on while it was being edited.
const OVERTAKEN_CODES = ["version_conflict", "wrong_status", "locked", "forbidden"];

/**
 * The Results screen's main action: `kind` is "submit" for a draft, and "save" for a bundle that is past that.
 * `finish` sends the edits and leads to Detail. `isOvertaken` asks for `reload`; any other failure is in `error`.
 */
export function useSaving(measurement, editor, reloadMeasurement) {
  const navigation = useNavigation();
  const user = useUser();
  const online = useOnline();
  const { run, busy, error, clearError } = useAction();
  const submits = isOffered("submit", user, measurement);
  const isRefused = submits && refusalOf("submit", user, { ...measurement, boardCount: editor.tally.boardCount });

  // A draft is saved on the way out, so that Home and colleagues see its totals. If that fails, the edits stay on the
  // phone for the next sync. A submitted tally changes only by the Save button.
  const saveDraft = useEffectEvent(() => {
    if (submits && online && editor.isEditable) editor.send().catch(() => {});
  });
  useEffect(() => {
    const stops = ["blur", "beforeRemove"].map((event) => navigation.addListener(event, () => saveDraft()));
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  const finish = () =>
    run(async () => {
      const saved = await editor.send();
      if (submits) await performAction("submit", saved);
      haptics.commit();
      navigation.popTo("Detail", { id: measurement.id });
    });

  async function reload() {
    if (await reloadMeasurement()) clearError();
  }

  const isOvertaken = OVERTAKEN_CODES.includes(error?.code);
  return {
    kind: submits ? "submit" : "save",
    isPossible: online && !isRefused && editor.isEditable && (submits || editor.editCount > 0),
    busy,
    finish,
    isOvertaken,
    reload,
    error: isOvertaken ? null : error,
    clearError,
  };
}
