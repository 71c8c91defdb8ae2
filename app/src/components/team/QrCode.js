import encode from "qrcode-generator";
import { useMemo } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "../../theme";

// The blank border that a reader needs, in modules.
const QUIET_ZONE = 4;

function draw(text) {
  const code = encode(0, "M");
  code.addData(text);
  code.make();
  const places = Array.from({ length: code.getModuleCount() }, (_, index) => index);
  const squares = places.flatMap((y) =>
    places.filter((x) => code.isDark(y, x)).map((x) => `M${x + QUIET_ZONE} ${y + QUIET_ZONE}h1v1h-1z`),
  );
  return { path: squares.join(""), modules: places.length + 2 * QUIET_ZONE };
}

/** A QR code of ASCII `text`, `size` points wide. */
export function QrCode({ text, size, ...props }) {
  const { path, modules } = useMemo(() => draw(text), [text]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`} role="img" {...props}>
      <Rect width={modules} height={modules} fill={colors.surface} />
      <Path d={path} fill={colors.black} />
    </Svg>
  );
}
