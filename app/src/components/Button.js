import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, space, tones, TOUCH } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const KINDS = {
  primary: { fill: colors.actionInk, ink: colors.onDark },
  success: { fill: colors.successInk, ink: colors.onDark },
  danger: { fill: tones.danger.fill, ink: tones.danger.ink },
  secondary: { fill: colors.fill, ink: colors.text },
  plain: { fill: "transparent", ink: colors.actionInk },
  onDark: { fill: colors.smoke, ink: colors.onDark },
};

/** A labelled button. `kind` is a key of KINDS; `size="large"` is for a screen's main action. */
export function Button({ label, icon, kind = "primary", size = "regular", busy, disabled, style, ...props }) {
  const { fill, ink } = KINDS[kind];
  const large = size === "large";
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, large && styles.large, { backgroundColor: fill }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} /> : icon && <Icon name={icon} size={large ? 24 : 20} color={ink} />}
      <Text variant={large ? "heading" : "strong"} color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: 60 },
  label: { flexShrink: 1, textAlign: "center" },
});
