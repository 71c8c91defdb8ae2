import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "../components/Banner";
import { ActionBar } from "../components/detail/ActionBar";
import { Facts } from "../components/detail/Facts";
import { History } from "../components/detail/History";
import { Notices } from "../components/detail/Notices";
import { PhotoHeader } from "../components/detail/PhotoHeader";
import { Summary } from "../components/detail/Summary";
import { TallyCard } from "../components/detail/TallyCard";
import { TopBar } from "../components/detail/TopBar";
import { ErrorBanner } from "../components/ErrorBanner";
import { FocusedStatusBar } from "../components/FocusedStatusBar";
import { OfflineBanner } from "../components/OfflineBanner";
import { AwaitingResults } from "../components/progress/AwaitingResults";
import { ShareActions } from "../components/sharing/ShareActions";
import { useMeasurement } from "../hooks/useMeasurement";
import { useUnsentEdits } from "../hooks/useUnsentEdits";
import { colors, column, sheet, space } from "../theme";

// Points of scrolling, after which the sheet is about to reach the Back button.
const SOLID_BAR_FROM = 140;

function Tally({ measurement, error, reload }) {
  const { t } = useTranslation();
  if (!measurement.boards) {
    return error ? <ErrorBanner error={error} onRetry={reload} /> : <Banner text={t("common.loading")} />;
  }
  if (measurement.boardCount === 0) return null;
  return <TallyCard measurement={measurement} />;
}

function Detail({ route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const loaded = useMeasurement(route.params.id);
  const { measurement, reload } = loaded;
  const { fate } = useUnsentEdits(route.params.id, measurement);
  const hasUnsentEdits = fate !== null;
  if (!measurement || measurement.upload) return <AwaitingResults {...loaded} />;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar onDark />
      <ScrollView
        contentContainerStyle={styles.page}
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SOLID_BAR_FROM)}
      >
        <PhotoHeader measurement={measurement} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }]}>
          <Summary measurement={measurement}>
            <Notices measurement={measurement} fate={fate} />
          </Summary>
          <OfflineBanner text={t("detail.offline")} />
          <ShareActions measurement={measurement} hasUnsentEdits={hasUnsentEdits} />
          <Tally {...loaded} />
          <Facts measurement={measurement} />
          {measurement.statusEvents && <History measurement={measurement} />}
        </View>
      </ScrollView>
      <TopBar title={t("detail.title", { code: measurement.bundleCode })} solid={isScrolled} />
      <ActionBar measurement={measurement} hasUnsentEdits={hasUnsentEdits} reload={reload} />
    </View>
  );
}

/** A review moves this screen from bundle to bundle, and each starts afresh. */
export const DetailScreen = ({ route }) => <Detail key={route.params.id} route={route} />;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  page: { ...column, flexGrow: 1 },
  sheet: { ...sheet, flexGrow: 1, gap: space.md, padding: space.lg },
});
