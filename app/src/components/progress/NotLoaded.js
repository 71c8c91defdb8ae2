import { useTranslation } from "react-i18next";
import { errorText } from "../../api/errorText";
import { Button } from "../Button";
import { DetailsButton } from "./DetailsButton";
import { StageHeading } from "./StageHeading";

/** A bundle whose boards the phone does not hold yet, or that is gone. */
export function NotLoaded({ measurement, error, reload }) {
  const { t } = useTranslation();
  if (!error) return <StageHeading title={t("common.loading")} />;
  if (error.code === "not_found")
    return <StageHeading icon="trash-outline" tone="neutral" title={t("progress.gone")} />;
  return (
    <>
      <StageHeading
        icon="cloud-offline-outline"
        tone="warning"
        title={t("progress.notLoaded")}
        text={errorText(error)}
      />
      <Button icon="refresh-outline" label={t("common.retry")} onPress={reload} />
      {measurement && <DetailsButton id={measurement.id} />}
    </>
  );
}
