import { Pressable, StyleSheet } from "react-native";

const SELECTION_ATTRIBUTES = { radio: "aria-checked", checkbox: "aria-checked", switch: "aria-checked" };

/** The base of everything that can be tapped: it dims when pressed or disabled, and describes itself to screen readers. */
export function Touchable({ label, role = "button", selected, disabled, style, ...props }) {
  const selection = selected === undefined ? {} : { [SELECTION_ATTRIBUTES[role] ?? "aria-selected"]: selected };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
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
