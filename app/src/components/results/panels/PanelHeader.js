import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../theme";
import { IconButton } from "../../IconButton";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";

const CloseButton = memo(function CloseButton({ onPress }) {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t("common.close")} onPress={onPress} />;
});

/** A mode's title over the bundle's totals, which stay in view while boards are edited. Children sit before Close. */
export function PanelHeader({ title, children }) {
  const { t } = useTranslation();
  const { tally, format, commands } = useResults();
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color={colors.textSecondary} numberOfLines={1} testID="totals">
          {`${t("common.pieces", { count: tally.boardCount })} · ${format.amount(tally)}`}
        </Text>
      </View>
      {children}
      <CloseButton onPress={commands.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flex: 1, paddingLeft: space.xs },
});
