import { useTranslation } from "react-i18next";
import { Banner } from "./Banner";

const isRequestOrAnswer = ({ kind, fromStatus, toStatus }) =>
  kind === "status" && [fromStatus, toStatus].includes("submitted") && ![fromStatus, toStatus].includes("archived");

/** The supervisor's reason for a redo, from the request until the bundle is submitted again. */
export function RedoNote({ measurement: { statusEvents = [] } }) {
  const { t } = useTranslation();
  const latest = statusEvents.findLast(isRequestOrAnswer);
  if (latest?.toStatus !== "redo_requested") return null;
  return (
    <Banner
      tone="warning"
      icon="chatbubble-ellipses-outline"
      title={t("detail.redoBy", { name: latest.byUserName })}
      text={latest.comment}
    />
  );
}
