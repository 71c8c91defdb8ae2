import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { colors, radius, space } from "../../theme";
import { marksOf } from "../../utils/review";
import { Text } from "../Text";

/** How the boards of each kind of mark are outlined on the photo. `dash` and `weight` are in line widths. */
export const MARK_OUTLINES = {
  questions: { color: colors.danger, weight: 2 },
  doubts: { color: colors.warning, dash: [3, 2] },
  handEdits: { color: colors.onDark },
};

/** Counts the marks, and says how the photo above shows them. */
export function ReviewKey({ measurement }) {
  const { t } = useTranslation();
  const marks = marksOf(measurement).filter(({ name }) => name in MARK_OUTLINES);
  if (marks.length === 0) return null;
  return (
    <View style={styles.row}>
      {marks.map(({ name, count }) => (
        <View key={name} style={styles.entry}>
          <Svg width={22} height={12}>
            <Rect
              x={1}
              y={1}
              width={20}
              height={10}
              fill="none"
              stroke={MARK_OUTLINES[name].color}
              strokeWidth={2}
              strokeDasharray={MARK_OUTLINES[name].dash}
            />
          </Svg>
          <Text variant="label" color={colors.onDark}>
            {t(`review.marks.${name}`, { count })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.smoke,
  },
});
