const SIZE = { width: { ideal: 4096 }, height: { ideal: 3072 } };
// How Chrome on Android names a back camera. The lowest number is the main one.
const BACK_CAMERA = /^camera2? (\d+), facing back/;

export const stopStream = (stream) => stream.getTracks().forEach((track) => track.stop());

/**
 * Resolves to a browser's stream from the main back camera. Asked only for a back one, Chrome on Android may open the
 * ultra-wide lens, which bends straight lines. Cameras have names only once one has been opened.
 */
export async function openMainCamera(mediaDevices) {
  const openAny = () => mediaDevices.getUserMedia({ video: { ...SIZE, facingMode: "environment" } });
  const first = await openAny();
  const numberOf = ({ label }) => Number(BACK_CAMERA.exec(label)[1]);
  const backCameras = (await mediaDevices.enumerateDevices()).filter(({ label }) => BACK_CAMERA.test(label));
  const [main] = backCameras.sort((a, b) => numberOf(a) - numberOf(b));
  if (!main || main.deviceId === first.getVideoTracks()[0].getSettings().deviceId) return first;

  // Most phones cannot have two cameras open.
  stopStream(first);
  return mediaDevices.getUserMedia({ video: { ...SIZE, deviceId: { exact: main.deviceId } } }).catch(openAny);
}
