import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { colors } from "../../theme";
import { Text } from "../Text";

/** The volume of some bundles as a headline, over their number and their pieces. */
export function Totals({ totals, onDark }) {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = [t("home.bundles", { count: totals.bundles }), t("common.pieces", { count: totals.pieces })];
  return (
    <View testID="totals">
      <Text variant="hero" color={onDark && colors.onDark}>
        {format.amount(totals)}
      </Text>
      <Text variant="label" color={onDark && colors.onDarkMuted}>
        {counts.join(" · ")}
      </Text>
    </View>
  );
}
