import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../theme";

/** Buttons side by side, each as wide as the other. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.share}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  share: { flex: 1 },
});
