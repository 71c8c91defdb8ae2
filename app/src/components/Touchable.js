import { Pressable, StyleSheet } from "react-native";
import { shieldSpotOf } from "./TapShield";

const SELECTION_ATTRIBUTES = { radio: "aria-checked", checkbox: "aria-checked", switch: "aria-checked" };

/**
 * The base of everything that can be tapped: it dims when pressed or disabled, and describes itself to screen readers.
 * A double tap counts once, unless it is `repeatable`, as Undo is.
 */
export function Touchable({ label, role = "button", selected, disabled, repeatable, onPress, style, ...props }) {
  const selection = selected === undefined ? {} : { [SELECTION_ATTRIBUTES[role] ?? "aria-selected"]: selected };

  function press(event) {
    if (!repeatable) shieldSpotOf(event);
    return onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...selection}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
