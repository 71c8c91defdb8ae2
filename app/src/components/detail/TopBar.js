import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "../../theme";
import { BackButton } from "../BackButton";
import { Text } from "../Text";

/** Back, floating over the photo. Once the photo has scrolled away, it becomes a bar that names the bundle. */
export function TopBar({ title, solid }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top }, solid && styles.solid]}>
      <BackButton kind="onDark" />
      {solid && (
        <Text variant="heading" color={colors.onDark} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: "box-none",
  },
  solid: { backgroundColor: colors.black, pointerEvents: "auto" },
  title: { flex: 1 },
});
