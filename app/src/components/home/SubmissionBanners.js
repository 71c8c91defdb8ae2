import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { useWork } from "../../state/workStore";
import { withdrawSubmission } from "../../sync/submissions";
import { Banner } from "../Banner";

function Stopped({ id, submission: { bundleCode, units, shown, problem } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(units);
  const bundle = useMeasurementsStore((cache) => cache.summaries.get(id));
  const total = (figures) =>
    figures && `${t("common.pieces", { count: figures.boardCount })}, ${format.amount(figures)}`;

  function show() {
    withdrawSubmission(id);
    navigation.navigate("Results", { id });
  }

  return (
    <Banner
      tone="danger"
      title={t("unsent.submission.stopped", { code: bundleCode })}
      text={t(`unsent.submission.problems.${problem}`, { shown: total(shown), now: total(bundle) })}
      actionLabel={t("home.show")}
      onAction={show}
    />
  );
}

/** How many bundles wait to be submitted, and why any was not. */
export function SubmissionBanners() {
  const { t } = useTranslation();
  const submissions = Object.entries(useWork().submissions);
  const stopped = submissions.filter(([, { problem }]) => problem);
  const count = submissions.length - stopped.length;
  return (
    <>
      {count > 0 && <Banner icon="checkmark-circle-outline" text={t("unsent.submission.toSubmit", { count })} />}
      {stopped.map(([id, submission]) => (
        <Stopped key={id} id={id} submission={submission} />
      ))}
    </>
  );
}
