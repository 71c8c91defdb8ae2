import { useTranslation } from "react-i18next";
import { isHeld } from "../../editing/fate";
import { useIsSubmitting } from "../../state/workStore";
import { Banner } from "../Banner";
import { RedoNote } from "../RedoNote";
import { HeldEdits } from "../unsent/HeldEdits";
import { LoadNotice } from "./LoadNotice";
import { ReviewKey } from "./ReviewKey";
import { Warnings } from "./Warnings";

/** What a reader must know before trusting the figures, or before acting on them. `fate` is that of their own edits. */
export function Notices({ measurement, fate }) {
  const { t } = useTranslation();
  const isSubmitting = useIsSubmitting(measurement.id);
  return (
    <>
      <ReviewKey measurement={measurement} />
      <LoadNotice measurement={measurement} />
      <RedoNote measurement={measurement} />
      <HeldEdits id={measurement.id} measurement={measurement} />
      {isSubmitting && <Banner icon="cloud-upload-outline" text={t("unsent.submission.willSubmit")} />}
      {fate && !isHeld(fate) && !isSubmitting && <Banner icon="create-outline" text={t("detail.unsavedEdits")} />}
      {measurement.questions?.map((code) => (
        <Banner
          key={code}
          tone="danger"
          icon="help-circle-outline"
          title={t(`trade.questions.${code}`)}
          text={t("review.unanswered")}
        />
      ))}
      <Warnings codes={measurement.warnings} />
    </>
  );
}
