import { StyleSheet, View } from "react-native";
import { radius, space, tones, TOUCH } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ICONS = {
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

/** A tinted box that says what happened and, with `actionLabel`, offers what to do about it. */
export function Banner({ tone = "info", icon = ICONS[tone], title, text, actionLabel, onAction, style }) {
  const { fill, ink } = tones[tone];
  return (
    <View role={tone === "danger" ? "alert" : "status"} style={[styles.banner, { backgroundColor: fill }, style]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant={title ? "caption" : "label"} color={ink}>
            {text}
          </Text>
        ) : null}
      </View>
      {actionLabel && (
        <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
          <Text variant="strong" color={ink} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, gap: 2, paddingVertical: space.sm },
  action: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: "40%", justifyContent: "center" },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
