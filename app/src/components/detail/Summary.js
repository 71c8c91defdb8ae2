import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { headlineOf } from "../../../../core/tally.js";
import { useFormat } from "../../hooks/useFormat";
import { hasResults } from "../../navigation/shortcuts";
import { colors, space } from "../../theme";
import { isUnsettled } from "../../utils/review";
import { Card } from "../Card";
import { StatusChip } from "../StatusChip";
import { Text } from "../Text";

function Figure({ label, value, note }) {
  return (
    <Card style={styles.figure}>
      <Text variant="label">{label}</Text>
      <Text variant="title">{value}</Text>
      <Text variant="caption">{note}</Text>
    </Card>
  );
}

/** What the bundle is, and what it comes to. Children stand between the two, where they are read before the figures. */
export function Summary({ measurement, children }) {
  const { t } = useTranslation();
  const format = useFormat(measurement.units);
  const { bundleCode, status, species, grade, lumberType, boardCount, defaultLengthMm } = measurement;
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text variant="title" role="heading" style={styles.code}>
            {t("detail.title", { code: bundleCode })}
          </Text>
          <View testID="status">
            <StatusChip status={status} shippedAt={measurement.shippedAt} isUnsettled={isUnsettled(measurement)} />
          </View>
        </View>
        <Text color={colors.textSecondary}>
          {[species, grade, t(`trade.lumberTypes.${lumberType}`)].filter(Boolean).join(" · ")}
        </Text>
      </View>
      {children}
      {hasResults(measurement) && (
        <View style={styles.figures}>
          <Figure
            label={t("trade.terms.volume")}
            value={format.amount(measurement)}
            note={format.otherAmount(measurement)}
          />
          <Figure
            label={t("trade.terms.pieces")}
            value={format.number(boardCount)}
            note={`${format.bundleThickness(measurement)} × ${format.length(defaultLengthMm)}`}
          />
          <Text variant="label" style={styles.rule}>
            {`${t("trade.terms.tallyRule")}: ${t(`trade.tallyRules.${headlineOf(measurement).rule}`)}`}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: space.xs, paddingTop: space.xs },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  code: { maxWidth: "100%" },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  rule: { width: "100%", paddingHorizontal: space.xs },
  figure: { flexGrow: 1, gap: 0, paddingVertical: space.md },
});
