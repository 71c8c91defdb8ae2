import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** The {width, height} in points of a rectangle of the photo. */
export const sizeOnScreen = ({ left, top, right, bottom }, scale) => ({
  width: (right - left) * scale,
  height: (bottom - top) * scale,
});

/**
 * An SVG in photo pixels that covers `rect`, within a layer that covers `area`.
 * Each is painted by itself, so a change to one does not paint the others again.
 */
export function Drawing({ rect, area, scale, children }) {
  const { left, top, right, bottom } = rect;
  const place = { left: (left - area.left) * scale, top: (top - area.top) * scale };
  return (
    <View style={[styles.drawing, place]}>
      <Svg {...sizeOnScreen(rect, scale)} viewBox={`${left} ${top} ${right - left} ${bottom - top}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute" },
});
