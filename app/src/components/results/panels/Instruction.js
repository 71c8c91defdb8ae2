import { StyleSheet, View } from "react-native";
import { colors, space, TOUCH } from "../../../theme";
import { Text } from "../../Text";

/** What to do on the photo, in the place of a row of controls. */
export function Instruction({ text }) {
  return (
    <View style={styles.row}>
      <Text variant="caption" color={colors.textSecondary} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, justifyContent: "center", paddingHorizontal: space.xs },
  text: { textAlign: "center" },
});
