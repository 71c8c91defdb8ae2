import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { NextBundleButton } from "../NextBundleButton";
import { OfflineBanner } from "../OfflineBanner";
import { DetailsButton } from "./DetailsButton";
import { StageHeading } from "./StageHeading";

const SLOW_AFTER_MS = 60_000;

export function Analysing({ measurement }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <StageHeading title={t(isSlow ? "progress.stillWorking" : "progress.analysing")} text={t("progress.mayGoOn")} />
      <OfflineBanner text={t("progress.resultsWhenOnline")} />
      <NextBundleButton kind="secondary" />
      {isSlow && <DetailsButton id={measurement.id} />}
    </>
  );
}
