import { useEffect, useState } from "react";
import { AppState, Linking, StyleSheet } from "react-native";
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraDevices,
  useCameraPermission,
  usePhotoOutput,
} from "react-native-vision-camera";

const PHOTO_OPTIONS = {
  // 12 MP. More measures no better, and takes several times as long to send.
  targetResolution: CommonResolutions.UHD_4_3,
  containerFormat: "jpeg",
  qualityPrioritization: "quality",
};

function useIsInForeground() {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== "background";
}

/**
 * The back camera. `state` is "starting", "live", "denied", "unavailable" or, in a browser, "insecure". `preview` is the
 * element to show, `capture()` resolves to a photo, and `openSettings` is null where there are none to open.
 */
export function useLiveCamera({ active, torch }) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice("back");
  // `device` is undefined for a moment on every start; the list is known from the app's launch.
  const hasBackCamera = useCameraDevices().some(({ position }) => position === "back");
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
  const isActive = useIsInForeground() && active;
  const [sessionState, setSessionState] = useState("starting");
  const [wasAsked, setWasAsked] = useState(false);

  useEffect(() => {
    if (canRequestPermission) requestPermission().finally(() => setWasAsked(true));
  }, [canRequestPermission, requestPermission]);

  function currentState() {
    if (!hasPermission) return canRequestPermission && !wasAsked ? "starting" : "denied";
    return hasBackCamera ? sessionState : "unavailable";
  }

  const hasTorch = Boolean(device?.hasTorch);
  // The torch can be set only while the session runs.
  const canSetTorch = hasTorch && isActive && sessionState === "live";
  const preview = hasPermission && device && (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      torchMode={canSetTorch ? (torch ? "on" : "off") : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setSessionState("live")}
      onStopped={() => setSessionState("starting")}
      // An error of a running session, such as a focus that was cancelled, leaves the camera usable.
      onError={() => setSessionState((state) => (state === "live" ? state : "unavailable"))}
    />
  );

  async function capture() {
    const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: "off" }, {});
    return { uri: `file://${filePath}` };
  }

  return { state: currentState(), preview, hasTorch, capture, openSettings: () => Linking.openSettings() };
}
