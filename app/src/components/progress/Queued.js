import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { analyseHere, useAnalyserStore } from "../../analysis/analyseQueue";
import { useOnline } from "../../state/connectionStore";
import { Button } from "../Button";
import { NextBundleButton } from "../NextBundleButton";
import { DiscardUpload } from "./DiscardUpload";
import { StageHeading } from "./StageHeading";

// By then a phone could be well on its way to a tally of its own.
const SLOW_AFTER_MS = 5000;

export function Queued({ measurement: { upload } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const canAnalyse = useAnalyserStore(({ isReady }) => isReady);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const offer = canAnalyse && (
    <Button
      kind="secondary"
      icon="scan-outline"
      label={t("progress.here.measure")}
      onPress={() => analyseHere(upload)}
    />
  );
  const setback = upload.lastError && t("progress.serverTrouble");
  if (online) {
    return (
      <>
        {/* Not at the foot, where Submit appears without warning. */}
        {(isSlow || setback) && offer}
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
      {offer}
      <NextBundleButton />
      <DiscardUpload item={upload} />
    </>
  );
}
