import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../api/errorText";
import { useAction } from "../../hooks/useAction";
import { removeFromQueue } from "../../state/queueStore";
import { resend } from "../../sync/outbox";
import { Button } from "../Button";
import { ConfirmModal } from "../ConfirmModal";
import { ErrorBanner } from "../ErrorBanner";
import { StageHeading } from "./StageHeading";

/** An upload that the server refused. It offers the one remedy that fits the refusal. */
export function Parked({ measurement: { id, upload } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState(false);
  const { run, error } = useAction();

  function remedy() {
    if (upload.refusal.code.startsWith("photo_")) {
      const onPress = () => navigation.navigate("Camera", { retakeId: id });
      return { icon: "camera-outline", label: t("common.retake"), onPress };
    }
    if (upload.kind === "new") {
      const onPress = () => navigation.navigate("BundleForm", { parkedId: id });
      return { icon: "create-outline", label: t("progress.correct"), onPress };
    }
    return { icon: "refresh-outline", label: t("common.retry"), onPress: () => run(() => resend(upload)) };
  }

  function discard() {
    setConfirming(false);
    run(async () => {
      await removeFromQueue(upload);
      navigation.popToTop();
    });
  }

  return (
    <>
      <StageHeading
        icon="alert-circle-outline"
        tone="danger"
        title={t("progress.refused")}
        text={errorText(upload.refusal)}
      />
      <ErrorBanner error={error} />
      <Button size="large" {...remedy()} />
      <Button kind="plain" label={t("progress.discardPhoto")} onPress={() => setConfirming(true)} />
      <ConfirmModal
        visible={confirming}
        title={t("progress.discardTitle")}
        text={t("progress.discardText")}
        confirmLabel={t("common.discard")}
        danger
        onConfirm={discard}
        onCancel={() => setConfirming(false)}
      />
    </>
  );
}
