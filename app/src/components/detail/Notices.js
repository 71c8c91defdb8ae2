import { useTranslation } from "react-i18next";
import { Banner } from "../Banner";
import { OfflineBanner } from "../OfflineBanner";
import { Warnings } from "./Warnings";

const isRedoRequest = ({ toStatus, fromStatus }) => toStatus === "redo_requested" && fromStatus === "submitted";

/** What a reader must know before trusting the figures, or before acting on them. */
export function Notices({ measurement, hasUnsentEdits }) {
  const { t } = useTranslation();
  const { status, statusEvents = [], warnings } = measurement;
  const redo = status === "redo_requested" && statusEvents.findLast(isRedoRequest);
  return (
    <>
      {redo && (
        <Banner
          tone="warning"
          icon="chatbubble-ellipses-outline"
          title={t("detail.redoBy", { name: redo.byUserName })}
          text={redo.comment}
        />
      )}
      {hasUnsentEdits && <Banner icon="create-outline" text={t("detail.unsavedEdits")} />}
      <Warnings codes={warnings} />
      <OfflineBanner text={t("detail.offline")} />
    </>
  );
}
