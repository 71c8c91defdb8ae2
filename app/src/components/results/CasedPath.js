import { memo } from "react";
import { Path } from "react-native-svg";
import { colors } from "../../theme";

/** A line with a dark edge, which shows on pale wood and on shadow alike. `width` and `dash` are in the SVG's units. */
export const CasedPath = memo(function CasedPath({ d, width, color = colors.onDark, dash, fill = "none" }) {
  if (!d) return null;
  const line = { d, strokeLinejoin: "round" };
  return (
    <>
      <Path {...line} fill={fill} fillOpacity={0.25} stroke={colors.text} strokeWidth={width * 1.8} />
      <Path {...line} fill="none" stroke={color} strokeWidth={width} strokeDasharray={dash} />
    </>
  );
});
