import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { PhotoCheck } from "../components/camera/PhotoCheck";
import { Viewfinder } from "../components/camera/Viewfinder";
import { continueAt } from "../navigation/shortcuts";
import { captureFor, forgetOrphanedEntry, useWork } from "../state/workStore";
import { currentBasis, discardCapture, keepCapture, queueRetake } from "../sync/outbox";

/** Takes the photo of a new bundle, or with `retakeId` a new photo of that bundle. An unused photo is offered again. */
export function CameraScreen({ navigation, route }) {
  const { t } = useTranslation();
  const retakeId = route.params?.retakeId ?? null;
  const capture = captureFor(useWork(), retakeId);
  // What a sync brings while the camera is open, the user has not seen.
  const [basis] = useState(() => retakeId && (route.params.basis ?? currentBasis(retakeId)));
  useEffect(() => forgetOrphanedEntry, []);

  if (!capture) {
    const title = t(retakeId ? "common.retake" : "home.newMeasurement");
    return <Viewfinder title={title} onPhoto={(photo) => keepCapture(photo, retakeId, basis)} />;
  }

  async function replacePhoto() {
    await queueRetake(capture, basis);
    continueAt(navigation, "Results", { id: retakeId });
  }

  const onUse = retakeId ? replacePhoto : () => navigation.navigate("BundleForm");
  return <PhotoCheck key={capture.id} capture={capture} onRetake={() => discardCapture(capture)} onUse={onUse} />;
}
