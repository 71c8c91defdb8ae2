import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../theme";
import { Text } from "../Text";

/** One line of guidance that reads over any photo. */
export function Hint({ text, style }) {
  return (
    <View style={[styles.hint, style]}>
      <Text variant="strong" color={colors.onDark} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexShrink: 1,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.smoke,
  },
  text: { textAlign: "center" },
});
