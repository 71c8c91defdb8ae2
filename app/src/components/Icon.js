import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../theme";

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, color = colors.text, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
