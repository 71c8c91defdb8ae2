import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../OfflineBanner";
import { DetailsButton } from "./DetailsButton";
import { StageHeading } from "./StageHeading";

const SLOW_AFTER_MS = 60_000;

export function Analysing({ measurement }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    // The phone's clock may be behind the server's.
    const waitedMs = Math.max(0, Date.now() - Date.parse(measurement.analysisStartedAt));
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS - waitedMs);
    return () => clearTimeout(timer);
  }, [measurement.analysisStartedAt]);

  return (
    <>
      <StageHeading title={t(isSlow ? "progress.stillWorking" : "progress.analysing")} text={t("progress.mayGoOn")} />
      <OfflineBanner text={t("progress.resultsWhenOnline")} />
      {isSlow && <DetailsButton id={measurement.id} />}
    </>
  );
}
