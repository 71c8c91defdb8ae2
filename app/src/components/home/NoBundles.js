import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../state/connectionStore";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { BoardEnds } from "../BoardEnds";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";

/** Home without a single bundle. Until the first sync has ended, the phone cannot know that there are none. */
export function NoBundles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const hasSynced = useMeasurementsStore((cache) => cache.cursor !== null);
  const hasFailed = useMeasurementsStore((cache) => cache.syncError !== null);
  if (!hasSynced && (hasFailed || !online))
    return <EmptyState icon="cloud-offline-outline" text={t("home.notLoaded")} />;
  if (!hasSynced) return <EmptyState busy text={t("home.loading")} />;
  return (
    <EmptyState picture={<BoardEnds width={220} />} title={t("home.empty")} text={t("home.emptyAdvice")}>
      <Button
        kind="plain"
        icon="help-circle-outline"
        label={t("help.title")}
        onPress={() => navigation.navigate("Help")}
      />
    </EmptyState>
  );
}
