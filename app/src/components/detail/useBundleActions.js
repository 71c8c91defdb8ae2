import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { can } from "../../../../core/rights.js";
import { performAction } from "../../api/measurements";
import { questionsBeforeSubmit } from "../../editing/asking";
import { useOnline } from "../../state/connectionStore";
import { useAction } from "../../hooks/useAction";
import { nextToReview, useIsReviewing } from "../../state/reviewStore";
import { useAccount, useUser } from "../../state/sessionStore";
import { haptics } from "../../utils/haptics";
import { worksOffline } from "./detailActions";

const ACTIONS_THAT_ASK_FIRST = ["requestRedo", "delete"];
const VERDICTS = ["lock", "requestRedo"];

/**
 * Carries out Detail's actions. `start(action)` does one, or makes it the open `question`, which `confirm({comment})`
 * or `dismiss()` answers. `onSettled` is called when an action has gone through or failed.
 */
export function useBundleActions(measurement, onSettled) {
  const navigation = useNavigation();
  const user = useUser();
  const account = useAccount();
  const online = useOnline();
  const { run, busy, error, clearError } = useAction();
  const [question, setQuestion] = useState(null);
  const { id } = measurement;
  const isReviewing = useIsReviewing(id);

  function goToNext() {
    const next = nextToReview(id);
    return next ? navigation.setParams({ id: next }) : navigation.popToTop();
  }

  // When no reply came, a later sync may show that it had worked after all.
  const [shownVersion, setShownVersion] = useState(measurement.version);
  if (shownVersion !== measurement.version) {
    setShownVersion(measurement.version);
    if (error?.status === 0) clearError();
    if (error?.status === 0 && measurement.status === "redo_requested") setQuestion(null);
  }

  async function carryOut(action, options) {
    if (action === "retake") return navigation.navigate("Camera", { retakeId: id });
    if (action === "edit" && !measurement.survey) return navigation.navigate("BundleForm", { failedId: id });
    if (action === "edit") {
      if (online && can("reopen", user, measurement)) await performAction("reopen", measurement);
      return navigation.navigate("Results", { id });
    }
    // Questions are asked on the photo.
    const mustAsk = action === "submit" && questionsBeforeSubmit(measurement, account).length > 0;
    if (mustAsk) return navigation.navigate("Results", { id });
    await performAction(action, measurement, options);
    haptics.commit();
    if (isReviewing && VERDICTS.includes(action)) return goToNext();
    return action === "delete" ? navigation.popToTop() : setQuestion(null);
  }

  function start(action) {
    clearError();
    if (ACTIONS_THAT_ASK_FIRST.includes(action)) setQuestion(action);
    else run(() => carryOut(action).finally(onSettled));
  }

  // A failed redo request stays open with its comment. A failed deletion has nothing to keep.
  function confirm(options) {
    if (question === "requestRedo") return run(() => carryOut(question, options).then(onSettled));
    setQuestion(null);
    onSettled();
    return run(() => carryOut(question));
  }

  // Nobody locks outlines that have yet to be drawn.
  const isReady = (action) => (online || worksOffline(action)) && (action !== "lock" || Boolean(measurement.boards));
  const isEnabled = (action) => !busy && can(action, user, measurement) && isReady(action);

  return {
    start,
    isEnabled,
    isReviewing,
    question,
    confirm,
    dismiss: () => setQuestion(null),
    busy,
    error,
    clearError,
  };
}
