import { useTranslation } from "react-i18next";
import { useOnline } from "../../state/connectionStore";
import { NextBundleButton } from "../NextBundleButton";
import { StageHeading } from "./StageHeading";

export function Queued({ measurement: { upload } }) {
  const { t } = useTranslation();
  const online = useOnline();
  // Silence is the connection's fault, which the offline wording covers.
  const setback = upload.lastError && upload.lastError !== "unreachable" ? t("progress.serverTrouble") : null;
  return (
    <>
      {online ? (
        <StageHeading title={t("progress.uploading")} text={setback ?? t("progress.mayGoOn")} />
      ) : (
        <StageHeading
          icon="cloud-offline-outline"
          tone="warning"
          title={t("progress.willAnalyse")}
          text={t("progress.keptOnPhone")}
        />
      )}
      <NextBundleButton kind={online ? "secondary" : "primary"} />
    </>
  );
}
