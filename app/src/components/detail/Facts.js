import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { liveBoards } from "../../../../core/tally.js";
import { lengthsOf } from "../../editing/lengths";
import { useFormat } from "../../hooks/useFormat";
import { colors } from "../../theme";
import { Card } from "../Card";
import { Fact } from "../Fact";
import { Text } from "../Text";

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
