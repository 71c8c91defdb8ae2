import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { errorText } from "../../api/errorText";
import { useAction } from "../../hooks/useAction";
import { resend } from "../../sync/outbox";
import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { DiscardUpload } from "./DiscardUpload";
import { StageHeading } from "./StageHeading";

/** An upload that the server refused. It offers the one remedy that fits the refusal. */
export function Parked({ measurement: { id, upload } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <DiscardUpload item={upload} />
    </>
  );
}
