import { useEffect, useRef, useState } from "react";
import { openMainCamera, stopStream } from "./mainCamera";

const JPEG_QUALITY = 0.92;
const PREVIEW_STYLE = { position: "absolute", width: "100%", height: "100%", objectFit: "contain" };

function currentFrame(video) {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext("2d").drawImage(video, 0, 0);
  return new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", JPEG_QUALITY));
}

/** The browser's twin of useLiveCamera.js. */
export function useLiveCamera({ active, torch }) {
  const video = useRef(null);
  const [state, setState] = useState(window.isSecureContext ? "starting" : "insecure");
  const [track, setTrack] = useState(null);
  const hasTorch = Boolean(track?.getCapabilities?.().torch);

  useEffect(() => {
    if (!active || !window.isSecureContext) return undefined;
    let wanted = true;
    const opening = openMainCamera(navigator.mediaDevices);
    opening.then(
      (stream) => {
        if (!wanted) return;
        video.current.srcObject = stream;
        setTrack(stream.getVideoTracks()[0]);
      },
      (error) => wanted && setState(error.name === "NotAllowedError" ? "denied" : "unavailable"),
    );
    return () => {
      wanted = false;
      opening.then(stopStream, () => {});
      setTrack(null);
      setState("starting");
    };
  }, [active]);

  useEffect(() => {
    if (hasTorch) track.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [track, hasTorch, torch]);

  // ImageCapture gives the sensor's full resolution. Where it is missing, a video frame is the best there is.
  async function capture() {
    const file = await (window.ImageCapture ? new window.ImageCapture(track).takePhoto() : currentFrame(video.current));
    return { file };
  }

  const preview = (
    <video ref={video} autoPlay playsInline muted style={PREVIEW_STYLE} onPlaying={() => setState("live")} />
  );
  return { state, preview, hasTorch, capture, openSettings: null };
}
