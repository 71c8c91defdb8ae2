import { StyleSheet, View } from "react-native";
import { colors, outline, radius, space } from "../../theme";
import { MarkerPlacement } from "./MarkerPlacement";

const CORNERS = ["0deg", "90deg", "180deg", "270deg"];
const PLACES = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corners inside which the whole end face and both markers should lie, and a picture of where those go. */
export function FramingGuide() {
  return (
    <View style={styles.guide}>
      {CORNERS.map((rotate, index) => (
        <View key={rotate} style={[styles.corner, PLACES[index], { transform: [{ rotate }] }]} />
      ))}
      <MarkerPlacement />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    position: "absolute",
    inset: space.lg,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  corner: {
    position: "absolute",
    width: 40,
    height: 40,
    borderColor: colors.onDark,
    borderTopWidth: outline.width,
    borderLeftWidth: outline.width,
    borderTopLeftRadius: radius.control,
  },
});
