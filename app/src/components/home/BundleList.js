import { useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { syncNow } from "../../sync/sync";
import { column, space } from "../../theme";
import { BundleRow, rowHeightAt } from "./BundleRow";

/**
 * Home's list. Only the rows near the screen exist, so its cost does not grow with the inventory.
 * With `isSelected(bundle)` the rows are ticked. Any further props go to each row.
 */
export function BundleList({ bundles, header, empty, isSelected, ...row }) {
  const height = rowHeightAt(useWindowDimensions().fontScale);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
  }

  return (
    <FlatList
      testID="bundles"
      data={bundles}
      keyExtractor={(bundle) => bundle.id}
      renderItem={({ item }) => <BundleRow bundle={item} height={height} isSelected={isSelected?.(item)} {...row} />}
      getItemLayout={(_, index) => ({ index, length: height, offset: headerHeight + index * height })}
      windowSize={5}
      ListHeaderComponent={
        <View style={styles.header} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
      }
      ListEmptyComponent={empty}
      refreshing={refreshing}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1 },
  header: { gap: space.sm, padding: space.md, paddingTop: space.lg },
});
