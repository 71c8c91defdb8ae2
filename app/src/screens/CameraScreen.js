import { useTranslation } from "react-i18next";
import { PhotoCheck } from "../components/camera/PhotoCheck";
import { Viewfinder } from "../components/camera/Viewfinder";
import { continueAt } from "../navigation/shortcuts";
import { captureFor, useWork } from "../state/workStore";
import { discardCapture, keepCapture, queueRetake } from "../sync/outbox";

/** Takes the photo of a new bundle, or with `retakeId` a new photo of that bundle. An unused photo is offered again. */
export function CameraScreen({ navigation, route }) {
  const { t } = useTranslation();
  const retakeId = route.params?.retakeId ?? null;
  const capture = captureFor(useWork(), retakeId);

  if (!capture) {
    const title = t(retakeId ? "common.retake" : "home.newMeasurement");
    return <Viewfinder title={title} onPhoto={(photo) => keepCapture(photo, retakeId)} />;
  }

  async function replacePhoto() {
    await queueRetake(capture);
    continueAt(navigation, "Results", { id: retakeId });
  }

  const onUse = retakeId ? replacePhoto : () => navigation.navigate("BundleForm");
  return <PhotoCheck key={capture.id} capture={capture} onRetake={() => discardCapture(capture)} onUse={onUse} />;
}
