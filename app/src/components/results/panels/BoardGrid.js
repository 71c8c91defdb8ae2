import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { lengthEntry, widthEntry } from "../../../../../core/units.js";
import { lengthOf } from "../../../editing/lengths";
import { colors, radius, tones, type } from "../../../theme";
import { Icon } from "../../Icon";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";
import { Tile, TILE_FONT_SCALE, TileGrid } from "./TileGrid";

const MIN_TILE_WIDTH = 76;

const BoardTile = memo(function BoardTile({ id, index, widthMm, lengthMm, doubtful, oddColor, selected, ...shared }) {
  const { t } = useTranslation();
  const { format, units, onPress } = shared;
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
        <Text color={mutedInk} style={styles.small} {...text}>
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
        <Text color={oddColor ? ink : mutedInk} style={[styles.small, oddColor && styles.odd]} {...text}>
          {`× ${lengthEntry(lengthMm, units, format.language)}`}
        </Text>
      </View>
    </Tile>
  );
});

/** Boards as tiles of number, width and length, linked to the photo: a tap on either picks the board in both. */
export function BoardGrid({ boards }) {
  const { t } = useTranslation();
  const { tally, mode, lengths, format, commands } = useResults();
  const chosenIds = new Set(mode.ids);

  function renderTile(board) {
    const { id, index, widthMm, lengthMm, doubtful } = board;
    const { color, isDefault } = lengthOf(lengths, board);
    return (
      <BoardTile
        key={id}
        {...{ id, index, widthMm, lengthMm, doubtful, format }}
        oddColor={isDefault ? undefined : color}
        selected={chosenIds.has(id)}
        units={tally.form.units}
        onPress={commands.pickBoard}
      />
    );
  }

  return (
    <TileGrid
      label={t("results.widths")}
      items={boards}
      renderTile={renderTile}
      minTileWidth={MIN_TILE_WIDTH}
      focusIndex={boards.findIndex(({ id }) => id === mode.ids.at(-1))}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  small: { fontSize: 13, lineHeight: 16 },
  odd: { fontWeight: type.heading.fontWeight },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  doubtful: { backgroundColor: tones.warning.fill },
});
