import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { layoutTag } from "../../../core/tag/layout.js";
import { buildTagFile } from "../api/files";
import { OfflineBanner } from "../components/OfflineBanner";
import { Pending } from "../components/Pending";
import { Screen } from "../components/Screen";
import { ShareButton } from "../components/sharing/ShareButton";
import { TagPreview } from "../components/sharing/TagPreview";
import { Text } from "../components/Text";
import { useMeasurement } from "../hooks/useMeasurement";
import { useOnline } from "../state/connectionStore";
import { useAccount } from "../state/sessionStore";
import { useSettingsStore } from "../state/settingsStore";

export function TagScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const online = useOnline();
  const { measurement, error, reload } = useMeasurement(route.params.id);
  const millName = useAccount()?.name;
  const dpi = useSettingsStore((settings) => settings.tagDpi);
  const layout = useMemo(
    () => measurement?.boards && layoutTag(measurement, language, { millName, dpi }),
    [measurement, language, millName, dpi],
  );

  const footer = (
    <ShareButton
      label={t("sharing.tag.share")}
      disabled={!layout || !online}
      getFile={() => buildTagFile(layout, measurement.bundleCode)}
    />
  );

  return (
    <Screen title={t("sharing.tag.title")} scroll={false} footer={footer}>
      <OfflineBanner />
      {layout ? <TagPreview layout={layout} /> : <Pending error={error} reload={reload} />}
      <Text variant="caption" style={{ textAlign: "center" }}>
        {t("sharing.tag.size", { dpi })}
      </Text>
    </Screen>
  );
}
