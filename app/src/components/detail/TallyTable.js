import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { tallyByWidth, totalsOf } from "../../../../core/tally.js";
import { useFormat } from "../../hooks/useFormat";
import { colors, space } from "../../theme";
import { Button } from "../Button";
import { Text } from "../Text";

const COLUMN_STYLES = ["first", "count", "amount"];

function Row({ cells, variant = "body", role = "cell", note }) {
  return (
    <View role="row" style={styles.row}>
      {cells.map((cell, index) => (
        <Text key={COLUMN_STYLES[index]} role={role} variant={variant} style={styles[COLUMN_STYLES[index]]}>
          {cell}
        </Text>
      ))}
      {note && (
        <Text role="cell" variant="caption" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** The boards grouped by width. A width that holds odd lengths lists them. Rows past `foldAfter` wait for a tap. */
export function TallyTable({ measurement: { boards, thicknessMm, defaultLengthMm, units }, foldAfter = Infinity }) {
  const { t } = useTranslation();
  const format = useFormat(units);
  const [unfolded, setUnfolded] = useState(false);
  const groups = tallyByWidth(boards, thicknessMm);
  // The button takes the room of two rows, so it hides more than that or nothing.
  const isFolded = !unfolded && groups.length > foldAfter + 2;
  const cellsOf = (label, totals) => [label, format.number(totals.boardCount), format.amount(totals)];

  function lengthsNote(lengths) {
    if (lengths.every(({ lengthMm }) => lengthMm === defaultLengthMm)) return null;
    return lengths.map(({ lengthMm, boardCount }) => `${boardCount} × ${format.length(lengthMm)}`).join(" · ");
  }

  return (
    <View role="table" aria-label={t("trade.terms.tallyByWidth")}>
      <Row
        variant="label"
        role="columnheader"
        cells={["width", "pieces", "volume"].map((term) => t(`trade.terms.${term}`))}
      />
      {(isFolded ? groups.slice(0, foldAfter) : groups).map((group) => (
        <Row
          key={group.widthMm}
          cells={cellsOf(format.width(group.widthMm), group)}
          note={lengthsNote(group.lengths)}
        />
      ))}
      {isFolded && (
        <Button
          kind="plain"
          icon="chevron-down"
          label={t("detail.allWidths", { number: groups.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
      <Row variant="strong" cells={cellsOf(t("trade.terms.total"), totalsOf(boards, thicknessMm))} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.line,
  },
  first: { width: "35%" },
  count: { width: "25%", textAlign: "right" },
  amount: { width: "40%", textAlign: "right" },
  note: { width: "100%" },
});
