import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { tallyByWidth } from "../../../../../core/tally.js";
import { colors } from "../../../theme";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";
import { Tile, TILE_FONT_SCALE, TileGrid } from "./TileGrid";

const MIN_TILE_WIDTH = 104;

/** The tally by width. A tap lights up that width's boards on the photo. */
export function WidthGrid() {
  const { t } = useTranslation();
  const { tally, selection, format, commands } = useResults();
  const groups = useMemo(() => tallyByWidth(tally.live, tally.form.thicknessMm), [tally]);
  const text = { numberOfLines: 1, maxFontSizeMultiplier: TILE_FONT_SCALE };

  function renderTile(group) {
    const { widthMm, boardCount } = group;
    const selected = selection[0]?.widthMm === widthMm;
    const [width, amount] = [format.width(widthMm), format.amount(group)];
    const ink = selected ? colors.onDark : colors.text;
    return (
      <Tile
        key={widthMm}
        label={`${width}, ${t("common.pieces", { count: boardCount })}, ${amount}`}
        selected={selected}
        onPress={() => commands.pickWidth(widthMm)}
      >
        <View style={styles.line}>
          <Text variant="strong" color={ink} {...text}>
            {width}
          </Text>
          <Text variant="strong" color={selected ? ink : colors.actionInk} {...text}>{`×${boardCount}`}</Text>
        </View>
        <Text variant="caption" color={selected ? colors.onDarkMuted : undefined} {...text}>
          {amount}
        </Text>
      </Tile>
    );
  }

  return (
    <TileGrid
      label={t("trade.terms.tallyByWidth")}
      items={groups}
      renderTile={renderTile}
      minTileWidth={MIN_TILE_WIDTH}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", justifyContent: "space-between" },
});
