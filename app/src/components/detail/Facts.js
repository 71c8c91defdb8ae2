import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { liveBoards } from "../../../../core/tally.js";
import { lengthsOf } from "../../editing/lengths";
import { useFormat } from "../../hooks/useFormat";
import { colors, radius, space } from "../../theme";
import { Card } from "../Card";
import { Text } from "../Text";

function Fact({ label, value, color }) {
  return (
    <View style={styles.fact}>
      {color && <View style={[styles.dot, { backgroundColor: color }]} />}
      <Text color={colors.textSecondary}>{label}</Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** The bundle's data, and the key to the colours on its photo. */
export function Facts({ measurement }) {
  const { t } = useTranslation();
  const format = useFormat(measurement.units);
  const { measuredThicknessMm, boards, createdByName, createdAt, notes } = measurement;
  const lengths = lengthsOf({ form: measurement, live: liveBoards(boards ?? []) });
  return (
    <Card title={t("bundle.title")}>
      {lengths
        .filter(({ boardCount }) => boardCount > 0)
        .map(({ lengthMm, color, boardCount }) => (
          <Fact
            key={lengthMm}
            color={color}
            label={format.length(lengthMm)}
            value={t("common.pieces", { count: boardCount })}
          />
        ))}
      <Fact label={t("trade.terms.thickness")} value={format.bundleThickness(measurement)} />
      {measuredThicknessMm > 0 && (
        <Fact label={t("trade.terms.measuredThickness")} value={format.thickness(measuredThicknessMm)} />
      )}
      <Fact label={t("trade.terms.measuredBy")} value={createdByName} />
      <Fact label={t("trade.terms.date")} value={format.dateTime(createdAt)} />
      {notes && (
        <View>
          <Text color={colors.textSecondary}>{t("trade.terms.notes")}</Text>
          <Text selectable>{notes}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  value: { flexGrow: 1, maxWidth: "100%", textAlign: "right" },
});
