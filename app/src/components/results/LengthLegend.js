import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, smallPrint, space, TOUCH } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useResults } from "./ResultsContext";

const Swatch = ({ color }) => <View style={[styles.swatch, { backgroundColor: color }]} />;

const Row = memo(function Row({ color, length, boardCount }) {
  return (
    <View style={styles.row}>
      <Swatch color={color} />
      <Text variant="label" color={colors.onDark} numberOfLines={1} style={smallPrint}>
        {length}
        <Text variant="caption" color={colors.onDarkMuted} style={smallPrint}>{` × ${boardCount}`}</Text>
      </Text>
    </View>
  );
});

/** Which colour is which length, with the number of boards of each. A tap folds it down to its colours. */
export function LengthLegend() {
  const { t } = useTranslation();
  const { lengths, format } = useResults();
  const [isOpen, setIsOpen] = useState(true);
  const used = lengths.filter(({ boardCount }) => boardCount > 0);
  if (used.length === 0) return <View />;

  const rows = used.map(({ lengthMm, color, boardCount }) => (
    <Row key={lengthMm} color={color} length={format.length(lengthMm)} boardCount={boardCount} />
  ));

  return (
    <Touchable
      accessibilityHint={t("results.legend")}
      aria-expanded={isOpen}
      onPress={() => setIsOpen(!isOpen)}
      style={styles.legend}
      testID="legend"
    >
      {isOpen ? (
        <View style={styles.rows}>{rows}</View>
      ) : (
        <View style={styles.row} aria-label={t("results.legend")}>
          {used.slice(0, 4).map(({ lengthMm, color }) => (
            <Swatch key={lengthMm} color={color} />
          ))}
        </View>
      )}
      <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={14} color={colors.onDarkMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: {
    minHeight: TOUCH,
    maxHeight: "100%",
    overflow: "hidden",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: 10,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.smoke,
  },
  rows: { gap: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: radius.round, borderWidth: 1, borderColor: colors.onDark },
});
