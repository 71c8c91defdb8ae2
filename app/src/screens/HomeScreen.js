import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isInStock, totalOfBundles } from "../../../core/stock.js";
import { Button } from "../components/Button";
import { FocusedStatusBar } from "../components/FocusedStatusBar";
import { Footer } from "../components/Footer";
import { BundleList } from "../components/home/BundleList";
import { FilterBar } from "../components/home/FilterBar";
import { HomeHeader } from "../components/home/HomeHeader";
import { filterBundles, NO_FILTER } from "../components/home/listing";
import { LockClean } from "../components/home/LockClean";
import { MenuModal } from "../components/home/MenuModal";
import { NoBundles } from "../components/home/NoBundles";
import { NoMatch } from "../components/home/NoMatch";
import { SyncBanners } from "../components/home/SyncBanners";
import { TaskBanners } from "../components/home/TaskBanners";
import { useBundles } from "../components/home/useBundles";
import { useToday } from "../components/home/useToday";
import { LoadButton } from "../components/loads/LoadButton";
import { SelectionBar } from "../components/loads/SelectionBar";
import { useSelection } from "../components/loads/useSelection";
import { useStableCallback } from "../hooks/useStableCallback";
import { openBundle } from "../navigation/shortcuts";
import { setReviewList } from "../state/reviewStore";
import { useUser } from "../state/sessionStore";
import { syncNow } from "../sync/sync";
import { colors, sheet } from "../theme";
import { isClean } from "../utils/review";

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const today = useToday();
  const { bundles, stored, unsent } = useBundles(useIsFocused());
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuOpen, setMenuOpen] = useState(false);
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useSelection();

  // The list follows the search box a moment later, so that typing never waits for it.
  const listFilter = useDeferredValue(filter);
  const listed = useMemo(() => filterBundles(bundles, listFilter, user, today), [bundles, listFilter, user, today]);
  const totals = useMemo(() => totalOfBundles(listed), [listed]);
  const stock = useMemo(() => totalOfBundles(stored.filter(isInStock)), [stored]);
  const isReviewing = listFilter.task === "review";
  const maySelect = user.role === "supervisor" && stock.bundles > 0 && !isSelecting;

  const open = useStableCallback((bundle) => {
    setReviewList(isReviewing ? listed : []);
    openBundle(navigation, user, bundle);
  });

  const toggle = useStableCallback(selection.toggle);

  function stopSelecting() {
    selection.clear();
    setIsSelecting(false);
  }

  useFocusEffect(useCallback(() => void syncNow(), []));

  const header = (
    <>
      <SyncBanners />
      {!filter.task && !isSelecting && (
        <TaskBanners
          bundles={bundles}
          unsent={unsent}
          onOpen={open}
          onShowTask={(task) => setFilter({ ...NO_FILTER, task })}
        />
      )}
      {(bundles.length > 0 || filter.task) && (
        <FilterBar filter={filter} bundles={bundles} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      )}
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar onDark />
      <HomeHeader
        totals={totals}
        stock={stock}
        onSelect={maySelect && (() => setIsSelecting(true))}
        onMenu={() => setMenuOpen(true)}
      />
      <View style={styles.sheet}>
        <BundleList
          bundles={listed}
          header={header}
          empty={bundles.length > 0 ? <NoMatch filter={filter} onClear={() => setFilter(NO_FILTER)} /> : <NoBundles />}
          today={today}
          isReviewing={isReviewing}
          isSelected={isSelecting ? selection.has : undefined}
          onOpen={isSelecting ? toggle : open}
        />
      </View>
      {isSelecting ? (
        <Footer>
          <SelectionBar selection={selection} listed={listed}>
            <Button kind="secondary" label={t("common.cancel")} onPress={stopSelecting} />
          </SelectionBar>
          <LoadButton selection={selection} onTaken={stopSelecting} />
        </Footer>
      ) : (
        <Footer>
          {isReviewing && <LockClean bundles={listed} />}
          {!(isReviewing && listed.some(isClean)) && (
            <Button
              size="large"
              icon="camera"
              label={t("home.newMeasurement")}
              onPress={() => navigation.navigate("Camera")}
            />
          )}
        </Footer>
      )}
      <MenuModal visible={menuOpen} onClose={() => setMenuOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  sheet: { ...sheet, flex: 1, overflow: "hidden" },
});
