import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { centreOf, confine, pin, scaleToFit, toPhoto } from "../utils/viewport";

// A zoom of 1 shows the whole photo.
const MAX_ZOOM = 20;
const DOUBLE_TAP_FACTOR = 3;
// Beyond this multiple of the opening view, a double tap goes back to it.
const ZOOMED_IN_FROM = 1.15;
const FROM_CORNER = { transformOrigin: "0px 0px" };
const GLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Points that a gloved finger may slip and still have tapped. */
export const TAP_SLOP = 12;

/**
 * Pinch, pan and double tap for a photo, with no React render while the fingers move.
 * Mount it once the frame has been measured.
 *
 * - `photoWidth`, `photoHeight`: pixels. Lay the photo out at this size and give it `style`.
 * - `frame`: the rectangle of the gesture's view that no panel covers.
 * - `home`: the rectangle of the photo to open on, all of it by default.
 * - `oneFingerIsTaken`: leaves one-finger drags and double taps to a tool.
 *
 * Returns `gesture`, `style`, the shared value `view`, `restingView` (state: where the photo last came to rest),
 * `wholeScale` (the scale at zoom 1) and `show(rect, maxScale)`, which glides to a rectangle of the photo.
 */
export function useZoom({ photoWidth, photoHeight, frame, home, oneFingerIsTaken = false }) {
  const photo = useMemo(() => ({ left: 0, top: 0, right: photoWidth, bottom: photoHeight }), [photoWidth, photoHeight]);
  const wholeScale = scaleToFit(photo, frame);

  const homeView = useMemo(() => {
    const rect = home ?? photo;
    const scale = clamp(scaleToFit(rect, frame), wholeScale, wholeScale * MAX_ZOOM);
    return confine(pin(centreOf(rect), centreOf(frame), scale), photo, frame);
  }, [home, photo, frame, wholeScale]);

  const view = useSharedValue(homeView);
  const [restingView, setRestingView] = useState(homeView);

  const controls = useMemo(() => {
    function limitScale(scale) {
      "worklet";
      return clamp(scale, wholeScale, wholeScale * MAX_ZOOM);
    }

    function glideTo(wanted) {
      "worklet";
      const target = confine(wanted, photo, frame);
      // What is drawn for the wider of the two views covers the whole way between them.
      const zoomsIn = target.scale > view.get().scale;
      if (!zoomsIn) scheduleOnRN(setRestingView, target);
      view.set(
        withTiming(target, GLIDE, (arrived) => {
          if (arrived && zoomsIn) scheduleOnRN(setRestingView, target);
        }),
      );
    }

    function zoomedAbout(point, factor) {
      "worklet";
      const current = view.get();
      return pin(toPhoto(current, point), point, limitScale(current.scale * factor));
    }

    const pinch = Gesture.Pinch()
      .onChange((event) => view.set(zoomedAbout([event.focalX, event.focalY], event.scaleChange)))
      .onEnd(() => glideTo(view.get()));

    const pan = Gesture.Pan()
      .minPointers(oneFingerIsTaken ? 2 : 1)
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onChange((event) => {
        const { x, y, scale } = view.get();
        view.set({ x: x + event.changeX, y: y + event.changeY, scale });
      })
      .onEnd(() => glideTo(view.get()));

    const doubleTap = Gesture.Tap()
      .enabled(!oneFingerIsTaken)
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(2 * TAP_SLOP)
      .onEnd((event, tapped) => {
        if (!tapped) return;
        const isZoomedIn = view.get().scale > homeView.scale * ZOOMED_IN_FROM;
        glideTo(isZoomedIn ? homeView : zoomedAbout([event.x, event.y], DOUBLE_TAP_FACTOR));
      });

    function show(rect, maxScale = Infinity) {
      glideTo(pin(centreOf(rect), centreOf(frame), limitScale(Math.min(scaleToFit(rect, frame), maxScale))));
    }

    return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), show };
  }, [view, photo, frame, wholeScale, homeView, oneFingerIsTaken]);

  const motion = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { ...controls, style: [FROM_CORNER, motion], view, restingView, photo, wholeScale };
}
