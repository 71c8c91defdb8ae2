import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";

const READING_INTERVAL_MS = 100;

// iOS reports the pull of gravity, and Android the push against it.
const UPWARD = Platform.OS === "ios" ? -1 : 1;

/** Calls `listener` with the direction of "up" in the phone's axes, as {x, y, z}, until the returned function is called. */
export function watchUp(listener) {
  Accelerometer.setUpdateInterval(READING_INTERVAL_MS);
  const subscription = Accelerometer.addListener(({ x, y, z }) =>
    listener({ x: UPWARD * x, y: UPWARD * y, z: UPWARD * z }),
  );
  return () => subscription.remove();
}
