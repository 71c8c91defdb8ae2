import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { errorText } from "../../api/errorText";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { resend, resendOver } from "../../sync/outbox";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { DiscardUpload } from "./DiscardUpload";
import { StageHeading } from "./StageHeading";

/** What a retake would replace. */
function PresentTally({ bundle }) {
  const { t } = useTranslation();
  const format = useFormat(bundle.units);
  const figures = [
    t(`trade.statuses.${bundle.status}`),
    t("common.pieces", { count: bundle.boardCount }),
    format.amount(bundle),
    format.dateTime(bundle.updatedAt),
  ];
  return <Banner icon="cloud-done-outline" title={t("progress.onServer")} text={figures.join(" · ")} />;
}

/** An upload that was refused. It offers the one remedy that fits the refusal, if there is one. */
export function Parked({ measurement: { id, upload } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stored = useMeasurementsStore((cache) => cache.summaries.get(id));
  const { run, error } = useAction();
  const { code } = upload.refusal;
  const isOvertaken = code === "version_conflict";
  const isGone = upload.kind === "retake" && !stored;

  function remedy() {
    if (code.startsWith("photo_")) {
      const onPress = () => navigation.navigate("Camera", { retakeId: id });
      return { icon: "camera-outline", label: t("common.retake"), onPress };
    }
    if (upload.kind === "new" || code === "bundle_code_taken") {
      const onPress = () => navigation.navigate("BundleForm", { parkedId: upload.localId });
      return { icon: "create-outline", label: t("progress.correct"), onPress };
    }
    if (isOvertaken) {
      return { kind: "danger", label: t("progress.replace"), onPress: () => run(() => resendOver(upload, stored)) };
    }
    return { icon: "refresh-outline", label: t("common.retry"), onPress: () => run(() => resend(upload)) };
  }

  function heading() {
    if (isGone) return { icon: "trash-outline", tone: "neutral", title: t("progress.gone") };
    if (isOvertaken) {
      return { icon: "people-outline", tone: "warning", title: t("progress.overtaken"), text: t("progress.wouldWipe") };
    }
    return {
      icon: "alert-circle-outline",
      tone: "danger",
      title: t("progress.refused"),
      text: errorText(upload.refusal),
    };
  }

  return (
    <>
      <StageHeading {...heading()} />
      {upload.kind === "retake" && stored && <PresentTally bundle={stored} />}
      <ErrorBanner error={error} />
      {!isGone && <Button size="large" {...remedy()} />}
      <DiscardUpload item={upload} />
    </>
  );
}
