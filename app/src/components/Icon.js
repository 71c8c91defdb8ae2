import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { colors } from "../theme";

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.text, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
});
