import { StyleSheet, View } from "react-native";
import { Text } from "../Text";

export const inTwoHalves = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;

/** An invite or reset code, large enough to read out across a yard. */
export function SpokenCode({ label, code, caption, testID }) {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <Text variant="hero" selectable testID={testID} style={styles.code}>
        {inTwoHalves(code)}
      </Text>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
