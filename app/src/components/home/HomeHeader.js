import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { useAccount } from "../../state/sessionStore";
import { colors, column, space } from "../../theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

/** The account's name, the totals of the bundles listed below, the whole stock, and the way to the menu. */
export function HomeHeader({ totals, stock, onMenu }) {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const counts = [t("home.bundles", { count: totals.bundleCount }), t("common.pieces", { count: totals.boardCount })];
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="strong" role="heading" color={colors.onDarkMuted} numberOfLines={1}>
          {account?.name ?? t("common.appName")}
        </Text>
        <View testID="totals">
          <Text variant="hero" color={colors.onDark}>
            {format.amount(totals)}
          </Text>
          <Text variant="label" color={colors.onDarkMuted}>
            {counts.join(" · ")}
          </Text>
        </View>
        <Text variant="caption" color={colors.onDarkMuted} testID="stock">
          {t("home.stock", { amount: format.amount(stock) })}
        </Text>
      </View>
      <IconButton icon="menu-outline" kind="onDark" size={56} label={t("home.menu")} onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.xl,
    paddingRight: space.lg,
  },
  words: { flex: 1 },
});
