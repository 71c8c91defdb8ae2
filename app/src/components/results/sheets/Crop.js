import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { bounds } from "../../../../../core/geometry.js";
import { colors, radius, smallPrint, space } from "../../../theme";
import { centreOf, pin, scaleToFit, toPhoto, toScreen } from "../../../utils/viewport";
import { Text } from "../../Text";
import { Touchable } from "../../Touchable";
import { CasedPath } from "../CasedPath";
import { outlinesPath } from "../sketch";

// In points. The margins show the neighbours, and keep the caption and the button off the outline.
const HEIGHT = 104;
const MARGIN = { x: 52, y: 24 };

/** An outline enlarged, with what lies around it. `photo` is {uri, width, height}; `onTap` takes a photo pixel. */
export function Crop({ photo, polygon, caption, onTap }) {
  const [width, setWidth] = useState(0);
  const frame = { left: MARGIN.x, top: MARGIN.y, right: width - MARGIN.x, bottom: HEIGHT - MARGIN.y };
  const rect = bounds(polygon);
  const view = pin(centreOf(rect), centreOf(frame), scaleToFit(rect, frame));
  const place = { left: view.x, top: view.y, width: photo.width * view.scale, height: photo.height * view.scale };

  return (
    <View style={styles.crop} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <>
          {photo.uri && (
            <Image source={{ uri: photo.uri }} style={[styles.photo, place]} resizeMode="stretch" resizeMethod="none" />
          )}
          <View style={StyleSheet.absoluteFill}>
            <Svg width={width} height={HEIGHT}>
              <CasedPath
                d={outlinesPath([polygon.map((point) => toScreen(view, point))])}
                width={1.5}
                color={colors.warning}
              />
            </Svg>
          </View>
        </>
      )}
      {caption ? (
        <Text variant="label" color={colors.onDark} style={[smallPrint, styles.caption]}>
          {caption}
        </Text>
      ) : null}
      {onTap && (
        // The card's button does the same for those who cannot point.
        <Touchable
          aria-hidden
          tabIndex={-1}
          testID="crop"
          onPress={({ nativeEvent: tap }) =>
            onTap(toPhoto(view, [tap.locationX ?? tap.offsetX, tap.locationY ?? tap.offsetY]))
          }
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { height: HEIGHT, overflow: "hidden", backgroundColor: colors.text },
  photo: { position: "absolute" },
  caption: {
    position: "absolute",
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderBottomRightRadius: radius.chip,
    backgroundColor: colors.smoke,
  },
});
