// The second tap of a double tap would land on whatever the first has brought up in that place, such as Submit after
// Delete. So each tap covers its own spot for a moment. A tap anywhere else goes through at once.
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const SHIELD_MS = 400;
// Points by which the second tap of a gloved finger may miss the first.
const REACH = 32;

const useShieldStore = create(() => ({ spot: null }));

/** Covers a point of the window. */
export const shieldSpot = ([x, y]) => useShieldStore.setState({ spot: { left: x - REACH, top: y - REACH } });

/** Call this with the event of a press. One by a keyboard or a screen reader has no spot, and covers nothing. */
export function shieldSpotOf(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX > 0 && pageY > 0) shieldSpot([pageX, pageY]);
}

/** Goes last in a view that fills the window: the app's root, and each dialog, since that is a window of its own. */
export function TapShield() {
  const spot = useShieldStore((shield) => shield.spot);

  // Counted from when the tap's result is drawn, so that a slow phone does not use the time up.
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useShieldStore.setState({ spot: null }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return spot && <View aria-hidden collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  // Android's gesture handler looks through a view that has no background at all.
  shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH, backgroundColor: "transparent" },
});
