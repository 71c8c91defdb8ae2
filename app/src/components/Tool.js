import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { colors, radius, space, tones } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ICON_SIZE = 22;

const KINDS = {
  plain: { fill: colors.fill, ink: colors.text },
  active: { fill: colors.actionInk, ink: colors.onDark },
  card: { fill: colors.surface, ink: colors.actionInk },
  danger: tones.danger,
};

/** Ionicons has no lasso. */
function LassoIcon({ color }) {
  const line = { fill: "none", stroke: color, strokeWidth: 1.7, strokeLinecap: "round" };
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 24 24">
      <Path
        {...line}
        d="M9.5 16.3C16 17.6 22 14.3 22 9.5 22 5.6 17.5 3 12 3S2 6 2 10c0 1.7.9 3.3 2.5 4.4"
        strokeDasharray={[3, 3]}
      />
      <Circle {...line} cx={6.5} cy={16} r={2.2} />
      <Path {...line} d="M7 18.2c.4 1.6-.2 3-1.8 3.8" />
    </Svg>
  );
}

/** An icon over a word. `icon` is an Ionicons name or "lasso". Tools share their row in proportion to their words. */
export function Tool({ icon, label, kind = "plain", grows = true, ...props }) {
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable label={label} style={[styles.tool, grows && styles.growing, { backgroundColor: fill }]} {...props}>
      {icon === "lasso" ? <LassoIcon color={ink} /> : <Icon name={icon} size={ICON_SIZE} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export const ToolRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: "row", gap: 6 },
  tool: {
    minWidth: 64,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  growing: { flexGrow: 1, flexShrink: 1 },
});
