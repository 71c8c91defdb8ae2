import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { gridLabels } from "../../../core/tally-text.js";
import { useFormat } from "../hooks/useFormat";
import { colors, radius, smallPrint, space, TOUCH } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const GAP = 4;

export const isSameCell = (a, b) => a?.lengthMm === b?.lengthMm && a?.column === b?.column;

function Line({ label, group, format }) {
  const { t } = useTranslation();
  return (
    <View role="rowheader" style={styles.line}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <Text variant="caption">{t("common.pieces", { count: group.pieces })}</Text>
      <Text variant="strong">{format.amount(group)}</Text>
    </View>
  );
}

function Cell({ width, pieces, label, selected, onPress, fill }) {
  return (
    <View role="cell">
      <Touchable
        {...{ label, selected, onPress }}
        style={[styles.cell, { backgroundColor: selected ? colors.text : fill }]}
      >
        <Text color={selected ? colors.onDarkMuted : colors.textSecondary} style={smallPrint}>
          {width}
        </Text>
        <Text variant="strong" color={selected ? colors.onDark : colors.actionInk}>{`×${pieces}`}</Text>
      </Touchable>
    </View>
  );
}

/**
 * Core's `tally` of a bundle with this `form`: a row for each length, whose cells wrap so that none is out of sight.
 * `picked` and the argument of `onPick` are a cell's {lengthMm, column}. `underPicked` is shown below that cell's row.
 */
export function TallyGrid({ tally, form, picked, onPick, underPicked, cellFill = colors.ground }) {
  const { t } = useTranslation();
  const format = useFormat(form.units);
  const labels = gridLabels(tally.grid, form, format.language);

  function renderCell({ lengthMm }, cell) {
    const place = { lengthMm, column: cell.column };
    const width = labels.column(cell.column);
    const size = `${width} ${labels.unit} × ${labels.length(lengthMm)}`;
    return (
      <Cell
        key={cell.column}
        width={width}
        pieces={cell.pieces}
        label={`${size}, ${t("common.pieces", { count: cell.pieces })}, ${format.amount(cell)}`}
        selected={isSameCell(place, picked)}
        onPress={() => onPick(place)}
        fill={cellFill}
      />
    );
  }

  return (
    <View role="table" aria-label={t("trade.terms.tallyByWidth")} style={styles.table}>
      <Text variant="caption">{`${labels.title} × ${t("trade.terms.pieces")}`}</Text>
      {tally.grid.rows.map((row) => (
        <Fragment key={row.lengthMm}>
          <View role="row" style={styles.row}>
            <Line label={labels.length(row.lengthMm)} group={row} format={format} />
            {row.cells.map((cell) => renderCell(row, cell))}
          </View>
          {picked?.lengthMm === row.lengthMm && underPicked}
        </Fragment>
      ))}
      <View role="row" style={[styles.row, styles.total]}>
        <Line label={t("trade.terms.total")} group={tally} format={format} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  line: { width: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.md },
  label: { flexGrow: 1 },
  cell: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAP,
    borderRadius: radius.chip,
  },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
});
