import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../theme";
import { Touchable } from "./Touchable";

/** A white row of a list, to be tapped. `right` is a button of its own at the end. */
export function CardRow({ right, ...touchable }) {
  return (
    <View style={styles.card}>
      <Touchable style={[styles.main, right && styles.besideButton]} {...touchable} />
      {right}
    </View>
  );
}

const row = { flexDirection: "row", alignItems: "center" };
const styles = StyleSheet.create({
  card: { ...row, borderRadius: radius.control, backgroundColor: colors.surface },
  main: { ...row, flex: 1, minHeight: 56, gap: space.sm, paddingHorizontal: space.md },
  besideButton: { paddingRight: 0 },
});
