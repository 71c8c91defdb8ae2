import { useTranslation } from "react-i18next";
import { warningText } from "../../../../../core/warnings.js";
import { errorText } from "../../../api/errorText";
import { useOnline } from "../../../state/connectionStore";
import { useIsSubmitting } from "../../../state/workStore";
import { Banner } from "../../Banner";
import { RedoNote } from "../../RedoNote";
import { useResults } from "../ResultsContext";

/** What the user must know before submitting. Warnings are never pushed aside by a passing state. */
export function StateBanner() {
  const { t } = useTranslation();
  const online = useOnline();
  const { measurement, tally, editor, saving, question, format, openSheet } = useResults();
  const isSubmitting = useIsSubmitting(measurement.id);
  const [warning, ...others] = tally.warnings;
  return (
    <>
      <RedoNote measurement={measurement} />
      {warning && !question && (
        <Banner
          tone="warning"
          text={warningText(warning, format.language)}
          actionLabel={others.length > 0 ? t("results.moreWarnings", { count: others.length }) : undefined}
          onAction={() => openSheet("scale")}
        />
      )}
      {editor.isUnstored && <Banner tone="danger" text={t("results.unstored")} />}
      {online && saving.error && <Banner tone="danger" text={errorText(saving.error)} />}
      {isSubmitting && <Banner icon="cloud-upload-outline" text={t("unsent.submission.changeWithdraws")} />}
      {!online && editor.mayEdit && !isSubmitting && (
        <Banner icon="cloud-offline-outline" text={t("results.offline")} />
      )}
    </>
  );
}
