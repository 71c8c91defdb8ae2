import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { FocusedStatusBar } from "../components/FocusedStatusBar";
import { Footer } from "../components/Footer";
import { BundleList } from "../components/home/BundleList";
import { FilterBar } from "../components/home/FilterBar";
import { HomeHeader } from "../components/home/HomeHeader";
import { MenuModal } from "../components/home/MenuModal";
import { NoBundles } from "../components/home/NoBundles";
import { SyncBanners } from "../components/home/SyncBanners";
import { TaskBanners } from "../components/home/TaskBanners";
import { useBundles } from "../components/home/useBundles";
import { openBundle } from "../navigation/shortcuts";
import { useUser } from "../state/sessionStore";
import { syncNow } from "../sync/sync";
import { colors, sheet } from "../theme";
import { filterBundles, isFiltered, NO_FILTER, totalsOfBundles } from "../utils/bundleList";

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const { bundles, unsent } = useBundles(useIsFocused());
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuOpen, setMenuOpen] = useState(false);

  // The list follows the search box a moment later, so that typing never waits for it.
  const listFilter = useDeferredValue(filter);
  const listed = useMemo(() => filterBundles(bundles, listFilter, user.id), [bundles, listFilter, user.id]);
  const totals = useMemo(() => totalsOfBundles(listed), [listed]);
  const open = useCallback((bundle) => openBundle(navigation, user, bundle), [navigation, user]);

  useFocusEffect(useCallback(() => void syncNow(), []));

  const showStatus = (status) => setFilter({ ...NO_FILTER, status, mineOnly: user.role !== "supervisor" });

  const header = (
    <>
      <SyncBanners />
      <TaskBanners bundles={bundles} unsent={unsent} onOpen={open} onShowStatus={showStatus} />
      {bundles.length > 0 && (
        <FilterBar filter={filter} bundles={bundles} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      )}
    </>
  );

  const noMatch = (
    <EmptyState icon="search-outline" title={t(isFiltered(filter) ? "home.noMatch" : "home.allArchived")}>
      {isFiltered(filter) && (
        <Button kind="secondary" label={t("home.clearFilters")} onPress={() => setFilter(NO_FILTER)} />
      )}
    </EmptyState>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar onDark />
      <HomeHeader totals={totals} onMenu={() => setMenuOpen(true)} />
      <View style={styles.sheet}>
        <BundleList
          bundles={listed}
          header={header}
          empty={bundles.length > 0 ? noMatch : <NoBundles />}
          onOpen={open}
        />
      </View>
      <Footer>
        <Button
          size="large"
          icon="camera"
          label={t("home.newMeasurement")}
          onPress={() => navigation.navigate("Camera")}
        />
      </Footer>
      <MenuModal visible={menuOpen} onClose={() => setMenuOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  sheet: { ...sheet, flex: 1, overflow: "hidden" },
});
