import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { claimTouches } from "../../device/claimTouches";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { colors, TOUCH } from "../../theme";
import { toPhoto } from "../../utils/viewport";
import { Handles } from "./Handles";
import { OutlineLayer } from "./OutlineLayer";
import { canvasGesture } from "./toolGestures";
import { useCanvasView } from "./useCanvasView";

/**
 * The photo with its outlines, and every gesture on it. It fills the screen; `frame` is the part between the panels.
 * The outlines also work without the photo, as when it was never downloaded and the phone is offline.
 */
export const BoardCanvas = memo(function BoardCanvas({ measurement, state, commands, lengths, frame, reveal, format }) {
  const { t } = useTranslation();
  const thumbnail = usePhotoUri(measurement, "thumbnail");
  const uri = usePhotoUri(measurement, "preview") ?? thumbnail;
  const { gesture, style, view, restingView, area, labelArea } = useCanvasView({ measurement, state, frame, reveal });
  const trail = useRef([]);
  const size = { width: measurement.photoWidth, height: measurement.photoHeight };
  const { scale } = restingView;

  const tapAt = (point) => commands.tapPhoto(toPhoto(view.get(), point), TOUCH / 2 / view.get().scale);

  return (
    <View ref={claimTouches} style={styles.canvas}>
      <GestureDetector gesture={canvasGesture({ state, commands, view, trail }, gesture, tapAt)}>
        <View style={styles.canvas} collapsable={false}>
          <Animated.View style={[styles.stage, size, style]} testID="photo">
            {uri && (
              <Image source={{ uri }} style={size} resizeMode="stretch" resizeMethod="none" alt={t("common.photo")} />
            )}
            {state.tally.plane && <OutlineLayer {...{ state, lengths, area, scale, labelArea, format }} />}
          </Animated.View>
        </View>
      </GestureDetector>
      <Handles {...{ state, commands, view, scale }} onTap={tapAt} />
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: "absolute", inset: 0, overflow: "hidden" },
  stage: { position: "absolute", left: 0, top: 0, backgroundColor: colors.text, pointerEvents: "none" },
});
