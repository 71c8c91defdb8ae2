import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../theme";
import { Text } from "./Text";

/** A label and its value on one line of a card. `color` adds a dot. */
export function Fact({ label, value, color }) {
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

const styles = StyleSheet.create({
  fact: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  value: { flexGrow: 1, maxWidth: "100%", textAlign: "right" },
});
