import { useTranslation } from "react-i18next";
import { useOnline } from "../../state/connectionStore";
import { NextBundleButton } from "../NextBundleButton";
import { DiscardUpload } from "./DiscardUpload";
import { StageHeading } from "./StageHeading";

export function Queued({ measurement: { upload } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const setback = upload.lastError && t("progress.serverTrouble");
  if (online) {
    return (
      <>
        <StageHeading title={t("progress.uploading")} text={setback ?? t("progress.mayGoOn")} />
        {setback && <DiscardUpload item={upload} />}
      </>
    );
  }
  return (
    <>
      <StageHeading
        icon="cloud-offline-outline"
        tone="warning"
        title={t("progress.willAnalyse")}
        text={t("progress.keptOnPhone")}
      />
      <NextBundleButton />
      <DiscardUpload item={upload} />
    </>
  );
}
