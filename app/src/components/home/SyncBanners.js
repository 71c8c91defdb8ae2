import { useTranslation } from "react-i18next";
import { useAnalyserStore } from "../../analysis/analyseQueue";
import { useAction } from "../../hooks/useAction";
import { useOnline } from "../../state/connectionStore";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { useQueueStore } from "../../state/queueStore";
import { useUser } from "../../state/sessionStore";
import { sendForColleagues } from "../../sync/outbox";
import { syncNow } from "../../sync/sync";
import { Banner } from "../Banner";
import { ErrorBanner } from "../ErrorBanner";
import { OfflineBanner } from "../OfflineBanner";
import { LossesBanner } from "../restore/LossesBanner";
import { SubmissionBanners } from "./SubmissionBanners";
import { UpdateBanner } from "./UpdateBanner";

/** Where the phone stands with the server: what waits to go up, and whether the list is complete. */
export function SyncBanners() {
  const { t } = useTranslation();
  const user = useUser();
  const online = useOnline();
  const items = useQueueStore((queue) => queue.items);
  const syncError = useMeasurementsStore((cache) => cache.syncError);
  const catchingUp = useMeasurementsStore((cache) => cache.catchingUp);
  const isAnalysing = useAnalyserStore(({ running }) => running !== null);
  const { run, error } = useAction();

  const waiting = items.filter((item) => item.senderId === user.id && !item.refusal);
  const needsServer = !online && waiting.some((item) => !item.analysed);
  const ofColleagues = items.filter((item) => item.accountId === user.accountId && item.senderId !== user.id);
  const colleagues = [...new Set(ofColleagues.map((item) => item.createdByName))].join(", ");

  return (
    <>
      {waiting.length > 0 ? (
        <Banner
          tone={online ? "info" : "warning"}
          icon={online ? "cloud-upload-outline" : "cloud-offline-outline"}
          title={t("home.waiting", { count: waiting.length })}
          text={isAnalysing ? t("progress.here.measuring") : needsServer && t("progress.willAnalyse")}
        />
      ) : (
        <OfflineBanner text={t("home.offline")} />
      )}
      <SubmissionBanners />
      {ofColleagues.length > 0 && (
        <Banner
          tone="warning"
          icon="people-outline"
          text={t("common.unsent", { count: ofColleagues.length, name: colleagues })}
          actionLabel={t("home.send")}
          onAction={() => run(() => sendForColleagues(ofColleagues))}
        />
      )}
      <LossesBanner />
      <UpdateBanner />
      {catchingUp && <Banner icon="cloud-download-outline" text={t("home.catchingUp")} />}
      <ErrorBanner error={error ?? (syncError?.status === 0 ? null : syncError)} onRetry={syncNow} />
    </>
  );
}
