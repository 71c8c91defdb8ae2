import { useEffect, useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radius, TOUCH } from "../../../theme";
import { inGroupsOf } from "../inGroupsOf";
import { Touchable } from "../../Touchable";

const GAP = 4;
const NARROWEST_PANEL = 310;

/** Text in a tile grows only this much with the phone's setting, since the rows have one height. */
export const TILE_FONT_SCALE = 1.3;

export function Tile({ selected, style, ...props }) {
  return <Touchable selected={selected} style={[styles.tile, style, selected && styles.selected]} {...props} />;
}

/** Tiles in rows that scroll in whatever height the panel has left. It keeps the item at `focusIndex` in view. */
export function TileGrid({ items, renderTile, minTileWidth, focusIndex = -1, label }) {
  const { fontScale } = useWindowDimensions();
  const list = useRef(null);
  const offset = useRef(null);
  const [{ width, height }, setSize] = useState({ width: NARROWEST_PANEL, height: 0 });

  const growth = Math.min(fontScale, TILE_FONT_SCALE);
  const rowHeight = Math.round(TOUCH * growth) + GAP;
  const columns = Math.max(1, Math.floor(width / (minTileWidth * growth)));
  const rows = useMemo(() => inGroupsOf(columns, items), [items, columns]);
  const focusRow = Math.floor(focusIndex / columns);
  const [firstRow] = useState(Math.max(0, focusRow));

  useEffect(() => {
    if (focusRow < 0 || height === 0) return;
    const top = focusRow * rowHeight;
    const isInView =
      offset.current !== null && top >= offset.current && top + rowHeight - GAP <= offset.current + height;
    if (!isInView) list.current.scrollToOffset({ offset: top, animated: false });
  }, [focusRow, rowHeight, height]);

  const renderRow = ({ item: row }) => (
    <View style={[styles.row, { height: rowHeight }]}>
      {row.map(renderTile)}
      {row.length < columns && (
        <View style={{ flex: columns - row.length, marginLeft: (columns - row.length - 1) * GAP }} />
      )}
    </View>
  );

  return (
    <View style={styles.room} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <FlatList
        ref={list}
        aria-label={label}
        style={styles.list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
        initialScrollIndex={firstRow}
        initialNumToRender={4}
        windowSize={3}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: TOUCH },
  list: { position: "absolute", inset: 0 },
  row: { flexDirection: "row", gap: GAP, paddingBottom: GAP },
  tile: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
});
