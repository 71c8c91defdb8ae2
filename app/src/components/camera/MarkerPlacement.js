import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { colors, radius, space } from "../../theme";

// A bundle's end of 52 × 24, with its layers and joints.
const BUNDLE = "M0 0h52v24H0zM0 8h52M0 16h52M14 0v8M35 0v8M22 8v8M40 8v8M12 16v8M31 16v8";
// Where each bundle stands, and its two markers from there.
const PLACEMENTS = [
  {
    left: 1,
    markers: [
      [0, -13],
      [55, 14],
    ],
  },
  {
    left: 88,
    markers: [
      [0, -13],
      [42, -13],
    ],
  },
];

/** The marker sheet's two placements in small: at opposite corners of the bundle, or both on top. */
export function MarkerPlacement() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("camera.placement")} style={styles.panel}>
      <Svg width={141} height={40}>
        {PLACEMENTS.map(({ left, markers }) => (
          <G key={left} transform={`translate(${left} 14)`}>
            <Path d={BUNDLE} fill="none" stroke={colors.onDarkMuted} />
            {markers.map(([x, y]) => (
              <Rect key={x} x={x} y={y} width={10} height={10} stroke={colors.onDark} strokeWidth={2} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.smoke,
  },
});
