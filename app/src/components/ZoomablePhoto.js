import { useMemo, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useZoom } from "../hooks/useZoom";

// A phone decodes a picture at the size of its layout, so the layout is larger than the screen to stay sharp in a zoom.
const LAYOUT_SCALE = 3;

function ZoomArea({ width, height, ...image }) {
  const frame = useMemo(() => ({ left: 0, top: 0, right: width, bottom: height }), [width, height]);
  const layout = { width: width * LAYOUT_SCALE, height: height * LAYOUT_SCALE };
  const { gesture, style } = useZoom({ photoWidth: layout.width, photoHeight: layout.height, frame });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[layout, styles.sheet, style]}>
          <Image resizeMode="contain" resizeMethod="resize" style={layout} {...image} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fills its parent with a photo that can be pinched, panned and double-tapped. */
export function ZoomablePhoto({ uri, label, onError }) {
  const [size, setSize] = useState(null);
  return (
    <View style={styles.area} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      {size && uri && (
        <ZoomArea
          key={`${size.width}x${size.height}`}
          width={size.width}
          height={size.height}
          source={{ uri }}
          aria-label={label}
          onError={onError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", inset: 0, overflow: "hidden" },
  sheet: { position: "absolute", pointerEvents: "none" },
});
