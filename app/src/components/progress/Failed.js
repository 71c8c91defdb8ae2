import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../../core/limits.js";
import { can, refusalOf } from "../../../../core/rights.js";
import { errorText } from "../../api/errorText";
import { performAction } from "../../api/measurements";
import { useAction } from "../../hooks/useAction";
import { useOnline } from "../../state/connectionStore";
import { useUser } from "../../state/sessionStore";
import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { OfflineBanner } from "../OfflineBanner";
import { DetailsButton } from "./DetailsButton";
import { StageHeading } from "./StageHeading";

export function Failed({ measurement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const online = useOnline();
  const { run, busy, error } = useAction();
  const { id, attempts, failureCode } = measurement;
  const retryRefusal = refusalOf("retry", user, measurement);
  const reason = retryRefusal === "attempts_exhausted" ? retryRefusal : failureCode;
  return (
    <>
      <StageHeading
        icon="alert-circle-outline"
        tone="danger"
        title={t("progress.failed", { attempt: attempts, max: LIMITS.analysisAttempts.max })}
        text={errorText({ code: reason, message: t("errors.analysis_failed") })}
      />
      <ErrorBanner error={error} />
      {!retryRefusal && <OfflineBanner />}
      {!retryRefusal && (
        <Button
          icon="refresh-outline"
          label={t("common.retry")}
          busy={busy}
          disabled={!online}
          onPress={() => run(() => performAction("retry", measurement))}
        />
      )}
      {can("retake", user, measurement) && (
        <Button
          kind={retryRefusal ? "primary" : "secondary"}
          icon="camera-outline"
          label={t("common.retake")}
          onPress={() => navigation.navigate("Camera", { retakeId: id })}
        />
      )}
      {can("edit", user, measurement) && (
        <Button
          kind="secondary"
          icon="create-outline"
          label={t("results.editBundle")}
          onPress={() => navigation.navigate("BundleForm", { failedId: id })}
        />
      )}
      <DetailsButton id={id} />
    </>
  );
}
