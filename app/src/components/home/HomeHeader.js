import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { useAccount } from "../../state/sessionStore";
import { colors, column, space } from "../../theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

/** The account's name, the totals of the bundles listed below, and the way to the menu. */
export function HomeHeader({ totals, onMenu }) {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const counts = [t("home.bundles", { count: totals.bundleCount }), t("common.pieces", { count: totals.boardCount })];
  return (
    <View style={styles.header}>
      <View style={styles.words} testID="totals">
        <Text variant="strong" role="heading" color={colors.onDarkMuted} numberOfLines={1}>
          {account?.name ?? t("common.appName")}
        </Text>
        <Text variant="hero" color={colors.onDark}>
          {format.amount(totals)}
        </Text>
        <Text variant="label" color={colors.onDarkMuted}>
          {counts.join(" · ")}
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
    paddingVertical: space.lg,
    paddingLeft: space.xl,
    paddingRight: space.lg,
  },
  words: { flex: 1 },
});
