import { Text as NativeText } from "react-native";
import { type } from "../theme";

/** Text in one of the theme's styles; `variant` is a key of `type`. */
export function Text({ variant = "body", color, style, ...props }) {
  return <NativeText style={[type[variant], color && { color }, style]} {...props} />;
}
