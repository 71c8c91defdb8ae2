import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { glass, radius } from "../theme";

/** A frosted, rounded panel that floats over a photo or a list. */
export function Glass({ dark, style, children, ...props }) {
  const tint = dark ? "dark" : "light";
  const { fill, border } = glass[tint];
  return (
    <View style={[styles.panel, { borderColor: border }, style]} {...props}>
      <BlurView intensity={glass.blur} tint={tint} style={styles.layer} />
      <View style={[styles.layer, { backgroundColor: fill }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, borderWidth: 1, overflow: "hidden" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
