import { BlurView } from "expo-blur";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { glass, radius } from "../theme";

const Frost = memo(function Frost({ tint }) {
  return (
    <>
      <BlurView intensity={glass.blur} tint={tint} style={styles.layer} />
      <View style={[styles.layer, { backgroundColor: glass[tint].fill }]} />
    </>
  );
});

/** A frosted, rounded panel that floats over a photo or a list. */
export function Glass({ dark, style, children, ...props }) {
  const tint = dark ? "dark" : "light";
  return (
    <View style={[styles.panel, { borderColor: glass[tint].border }, style]} {...props}>
      <Frost tint={tint} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, borderWidth: 1, overflow: "hidden" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
