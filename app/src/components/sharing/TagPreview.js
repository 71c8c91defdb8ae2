import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect, Text } from "react-native-svg";
import { colors, radius, shadow, svgFontFamily } from "../../theme";

const ITEM_DRAWINGS = {
  box: ({ x, y, width, height }) => <Rect {...{ x, y, width, height }} fill={colors.black} />,
  barcode: ({ path }) => <Path d={path} fill={colors.black} />,
  text: ({ x, baseline, size, text }) => (
    <Text x={x} y={baseline} fontSize={size} fontFamily={svgFontFamily} fontWeight="600" fill={colors.black}>
      {text}
    </Text>
  ),
};

/** A tag as it will print, drawn from the same layout as its ZPL. */
export function TagPreview({ layout: { width, height, items } }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t("sharing.tag.title")} style={[styles.label, { aspectRatio: width / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {items.map((item, position) => {
          const Drawing = ITEM_DRAWINGS[item.type];
          return <Drawing key={position} {...item} />;
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    ...shadow,
    flex: 1,
    maxHeight: 520,
    maxWidth: "100%",
    alignSelf: "center",
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
});
