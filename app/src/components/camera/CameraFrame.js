import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, space } from "../../theme";
import { BackButton } from "../BackButton";
import { FocusedStatusBar } from "../FocusedStatusBar";
import { Text } from "../Text";

/** The black page of the camera and the photo check: a top bar, the picture, and `controls` under the thumb. */
export function CameraFrame({ title, corner, controls, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <FocusedStatusBar onDark />
      <View style={styles.bar}>
        <BackButton kind="onDark" icon="close" label={t("common.close")} />
        <Text variant="heading" role="heading" color={colors.onDark} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {corner}
      </View>
      <View style={styles.picture}>{children}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flex: 1, marginLeft: space.xs },
  picture: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  controls: { ...column, gap: space.md, padding: space.lg, paddingTop: space.md },
});
