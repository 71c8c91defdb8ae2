import { memo, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lengthEntry, widthEntry } from "../../../../../core/units.js";
import { lengthOf } from "../../../editing/lengths";
import { colors, radius, smallPrint, tones, type } from "../../../theme";
import { Icon } from "../../Icon";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";
import { Tile, TILE_FONT_SCALE, TileGrid } from "./TileGrid";

const MIN_TILE_WIDTH = 76;

const BoardTile = memo(function BoardTile({ id, index, widthMm, lengthMm, doubtful, oddColor, selected, ...shared }) {
  const { t, format, units, onPress } = shared;
  const sizes = { number: index, width: format.width(widthMm), length: format.length(lengthMm) };
  const [ink, mutedInk] = selected ? [colors.onDark, colors.onDarkMuted] : [colors.text, colors.textMuted];
  const text = { numberOfLines: 1, maxFontSizeMultiplier: TILE_FONT_SCALE };
  return (
    <Tile
      label={t(doubtful ? "results.tile.doubtful" : "results.tile.board", sizes)}
      selected={selected}
      onPress={() => onPress(id)}
      style={doubtful && styles.doubtful}
    >
      <View style={styles.line}>
        <Text color={mutedInk} style={smallPrint} {...text}>
          {index}
        </Text>
        <Text variant="heading" color={ink} {...text}>
          {widthEntry(widthMm, units, format.language)}
        </Text>
      </View>
      <View style={styles.line}>
        {doubtful ? (
          <Icon name="help-circle" size={14} color={selected ? colors.warning : tones.warning.ink} />
        ) : (
          <View style={[styles.dot, { backgroundColor: oddColor }]} />
        )}
        <Text color={oddColor ? ink : mutedInk} style={[smallPrint, oddColor && styles.odd]} {...text}>
          {`× ${lengthEntry(lengthMm, units, format.language)}`}
        </Text>
      </View>
    </Tile>
  );
});

const BoardTiles = memo(function BoardTiles({ boards, ids, lengths, units, format, onPress }) {
  const { t } = useTranslation();
  const chosenIds = new Set(ids);

  function renderTile(board) {
    const { id, index, widthMm, lengthMm, doubtful } = board;
    const { color, isDefault } = lengthOf(lengths, board);
    return (
      <BoardTile
        key={id}
        {...{ id, index, widthMm, lengthMm, doubtful, units, format, onPress, t }}
        oddColor={isDefault ? undefined : color}
        selected={chosenIds.has(id)}
      />
    );
  }

  return (
    <TileGrid
      label={t("results.widths")}
      items={boards}
      renderTile={renderTile}
      minTileWidth={MIN_TILE_WIDTH}
      focusIndex={boards.findIndex(({ id }) => id === ids.at(-1))}
    />
  );
});

/**
 * Boards as tiles of number, width and length, linked to the photo: a tap on either picks the board in both.
 * An edit can renumber every tile, so they follow once the totals and the outlines have been drawn.
 */
export function BoardGrid({ boards }) {
  const { tally, mode, lengths, format, commands } = useResults();
  const content = useDeferredValue(useMemo(() => ({ boards, ids: mode.ids, lengths }), [boards, mode.ids, lengths]));
  return <BoardTiles {...content} units={tally.form.units} format={format} onPress={commands.pickBoard} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  odd: { fontWeight: type.heading.fontWeight },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  doubtful: { backgroundColor: tones.warning.fill },
});
