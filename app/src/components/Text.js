import { StyleSheet, Text as NativeText } from "react-native";
import { type } from "../theme";

// Registered styles become classes in a browser, where plain objects are worked out anew for each text.
const variants = StyleSheet.create(type);

/** Text in one of the theme's styles; `variant` is a key of `type`. */
export function Text({ variant = "body", color, style, ...props }) {
  return <NativeText style={[variants[variant], color && { color }, style]} {...props} />;
}
