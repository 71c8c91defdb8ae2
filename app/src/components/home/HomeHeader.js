import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { useAccount } from "../../state/sessionStore";
import { colors, column, space } from "../../theme";
import { IconButton } from "../IconButton";
import { LOAD_ICON } from "../loads/LoadPill";
import { Totals } from "../stock/Totals";
import { Text } from "../Text";

/** The account's name, the totals of the bundles listed below, the whole stock, and the ways to a load and to the menu. */
export function HomeHeader({ totals, stock, onSelect, onMenu }) {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="strong" role="heading" color={colors.onDarkMuted} numberOfLines={1}>
          {account?.name ?? t("common.appName")}
        </Text>
        <Totals totals={totals} onDark />
        <Text variant="caption" color={colors.onDarkMuted} testID="stock">
          {t("home.stock", { amount: format.amount(stock) })}
        </Text>
      </View>
      {onSelect && <IconButton icon={LOAD_ICON} kind="onDark" label={t("loads.select")} onPress={onSelect} />}
      <IconButton icon="menu-outline" kind="onDark" size={56} label={t("home.menu")} onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.xl,
    paddingRight: space.lg,
  },
  words: { flex: 1 },
});
