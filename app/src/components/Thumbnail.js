import { Image, StyleSheet, View } from "react-native";
import { colors, radius } from "../theme";
import { Icon } from "./Icon";

/** A small square of a photo, with an icon in its place while `uri` is null. */
export function Thumbnail({ uri, size }) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon name="image-outline" color={colors.textMuted} />
      {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
});
