import { useTranslation } from "react-i18next";
import { isHeld } from "../../editing/fate";
import { Banner } from "../Banner";
import { OfflineBanner } from "../OfflineBanner";
import { RedoNote } from "../RedoNote";
import { HeldEdits } from "../unsent/HeldEdits";
import { Warnings } from "./Warnings";

/** What a reader must know before trusting the figures, or before acting on them. `fate` is that of their own edits. */
export function Notices({ measurement, fate }) {
  const { t } = useTranslation();
  return (
    <>
      <RedoNote measurement={measurement} />
      <HeldEdits id={measurement.id} measurement={measurement} />
      {fate && !isHeld(fate) && <Banner icon="create-outline" text={t("detail.unsavedEdits")} />}
      <Warnings codes={measurement.warnings} />
      <OfflineBanner text={t("detail.offline")} />
    </>
  );
}
