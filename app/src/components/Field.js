import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, radius, space, TOUCH, type } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A text input with its label above and its error or hint below. `unit` and `right` sit inside it, at the end. */
export function Field({ label, error, hint, icon, unit, right, style, onFocus, onBlur, ...input }) {
  const [focused, setFocused] = useState(false);
  const trackFocus = (isFocused, listener) => (event) => {
    setFocused(isFocused);
    listener?.(event);
  };
  return (
    <View style={[styles.field, style]}>
      {label && <Text variant="label">{label}</Text>}
      <View style={[styles.box, !label && styles.bare, focused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color={colors.textMuted} style={styles.icon} />}
        <TextInput
          aria-label={label ?? input.placeholder}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textMuted}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {unit && (
          <Text color={colors.textMuted} style={styles.unit}>
            {unit}
          </Text>
        )}
        {right}
      </View>
      {error ? (
        <Text variant="label" color={colors.dangerInk} role="alert">
          {error}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  bare: { borderColor: colors.line },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.dangerInk, boxShadow: `0 0 0 1px ${colors.dangerInk}` },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    fontSize: type.heading.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 2 * TOUCH, paddingVertical: space.md, textAlignVertical: "top" },
  unit: { marginRight: space.md },
});
