import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { clamp } from "../../../../core/statistics.js";
import { colors, radius, space } from "../../theme";
import { Text } from "../Text";
import { CasedPath } from "./CasedPath";
import { linePath, outlinesPath, useSketchStore } from "./sketch";

const RING_RADIUS = 16;
const HAIR_LENGTH = 30;
const READOUT = { width: 240, lift: 84 };

function Lasso({ points }) {
  return (
    <>
      <Path d={outlinesPath([points])} fill={colors.onDark} fillOpacity={0.2} />
      <CasedPath d={linePath(points)} width={3} />
    </>
  );
}

function Crosshair({ at: [x, y] }) {
  const hairs = `M${x - HAIR_LENGTH} ${y}h${2 * HAIR_LENGTH}M${x} ${y - HAIR_LENGTH}v${2 * HAIR_LENGTH}`;
  return (
    <>
      <Circle cx={x} cy={y} r={RING_RADIUS} fill="none" stroke={colors.onDark} strokeWidth={2} />
      <Path d={hairs} stroke={colors.onDark} strokeWidth={3.5} />
      <Path d={hairs} stroke={colors.danger} strokeWidth={1.5} />
    </>
  );
}

function Readout({ at: [x, y], text }) {
  const { width } = useWindowDimensions();
  const left = clamp(x, READOUT.width / 4, width - READOUT.width / 4) - READOUT.width / 2;
  return (
    <View style={[styles.readout, { left, top: y - READOUT.lift }]}>
      <Text variant="heading" color={colors.onDark} style={styles.figure} testID="sketch-width">
        {text}
      </Text>
    </View>
  );
}

/** The lasso, or the outline under the crosshair with its width, while a finger draws. */
export function SketchLayer({ format }) {
  const { sketch } = useSketchStore();
  if (!sketch) return null;
  const { lasso, crosshair, outlines, widthsMm } = sketch;
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%">
        {lasso && <Lasso points={lasso} />}
        {outlines?.length > 0 && <CasedPath d={outlinesPath(outlines)} width={2} fill={colors.action} />}
        {crosshair && <Crosshair at={crosshair} />}
      </Svg>
      {widthsMm?.length > 0 && <Readout at={crosshair} text={widthsMm.map(format.width).join(" | ")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  readout: { position: "absolute", width: READOUT.width, alignItems: "center" },
  figure: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    overflow: "hidden",
    backgroundColor: colors.text,
  },
});
