import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { claimTouches } from "../../device/claimTouches";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { useStableCallback } from "../../hooks/useStableCallback";
import { colors, TOUCH } from "../../theme";
import { toPhoto } from "../../utils/viewport";
import { shieldSpot } from "../TapShield";
import { Handles } from "./Handles";
import { OutlineLayer } from "./OutlineLayer";
import { canvasGesture, dragIn } from "./toolGestures";
import { useCanvasView } from "./useCanvasView";

/** Takes the fingers. It lies under the photo, not around it, so that an edit does not rebuild its gestures. */
const TouchSurface = memo(function TouchSurface({ zoomGesture, onTap, ...tools }) {
  const trail = useRef([]);
  return (
    <GestureDetector gesture={canvasGesture({ ...tools, trail }, zoomGesture, onTap)}>
      <View style={styles.canvas} collapsable={false} />
    </GestureDetector>
  );
});

const Photo = memo(function Photo({ uri, width, height }) {
  const { t } = useTranslation();
  return (
    <Image
      source={{ uri }}
      style={{ width, height }}
      resizeMode="stretch"
      resizeMethod="none"
      alt={t("common.photo")}
    />
  );
});

/**
 * The photo with its outlines, and every gesture on it. It fills the screen; `frame` is the part between the panels.
 * The outlines also work without the photo, as when it was never downloaded and the phone is offline.
 */
export const BoardCanvas = memo(function BoardCanvas({ measurement, state, commands, lengths, frame, reveal, format }) {
  const thumbnail = usePhotoUri(measurement, "thumbnail");
  const uri = usePhotoUri(measurement, "preview") ?? thumbnail;
  const { gesture, style, view, restingView, area, labelArea } = useCanvasView({ measurement, state, frame, reveal });
  const size = { width: measurement.photoWidth, height: measurement.photoHeight };
  const { scale } = restingView;

  const tapAt = useStableCallback((point) => {
    // The photo takes double taps, but not at its foot, where the first raises a board's controls under the second.
    if (point[1] > frame.bottom - TOUCH) shieldSpot(point);
    commands.tapPhoto(toPhoto(view.get(), point), TOUCH / 2 / view.get().scale);
  });
  const currentTally = useStableCallback(() => state.tally);

  return (
    <View ref={claimTouches} style={styles.canvas}>
      <TouchSurface {...{ commands, view, currentTally }} drag={dragIn(state)} zoomGesture={gesture} onTap={tapAt} />
      <Animated.View style={[styles.stage, size, style]} testID="photo">
        {uri && <Photo uri={uri} {...size} />}
        {state.tally.plane && <OutlineLayer {...{ state, lengths, area, scale, labelArea, format }} />}
      </Animated.View>
      <Handles {...{ state, commands, view, scale }} onTap={tapAt} />
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: "absolute", inset: 0, overflow: "hidden" },
  stage: { position: "absolute", left: 0, top: 0, backgroundColor: colors.text, pointerEvents: "none" },
});
