import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shareFile } from "../../device/shareFile";
import { useAction } from "../../hooks/useAction";
import { Banner } from "../Banner";
import { ErrorBanner } from "../ErrorBanner";

/** `share(format)` hands `fetchFile(format)` to the share sheet. Draw `banners`, which show the wait and a failure. */
export function useSharing(fetchFile) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction();
  const [fetching, setFetching] = useState(null);

  const share = (format) =>
    run(async () => {
      const cancelled = new Promise((cancel) => setFetching({ cancel }));
      const file = await Promise.race([fetchFile(format), cancelled]).finally(() => setFetching(null));
      if (file) await shareFile(file);
    });

  const banners = (
    <>
      {fetching && (
        <Banner
          icon="hourglass-outline"
          text={t("detail.preparingFile")}
          actionLabel={t("common.cancel")}
          onAction={() => fetching.cancel()}
        />
      )}
      <ErrorBanner error={error} />
    </>
  );
  return { share, busy, banners };
}
