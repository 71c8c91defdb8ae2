import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { space } from "../../theme";
import { Text } from "../Text";

/** Fills a row: what it is on the left, and its volume and pieces on the right. Children go under the words. */
export function AmountLine({ title, detail, amount, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail && <Text variant="caption">{detail}</Text>}
        <View style={styles.marks}>{children}</View>
      </View>
      <View style={styles.figures}>
        <Text variant="strong">{format.amount(amount)}</Text>
        <Text variant="caption">{t("common.pieces", { count: amount.pieces })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
  marks: { flexDirection: "row" },
  figures: { alignItems: "flex-end" },
});
