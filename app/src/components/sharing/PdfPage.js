import { useTranslation } from "react-i18next";
import { PdfViewer } from "../../device/PdfViewer";
import { useRequest } from "../../hooks/useRequest";
import { Pending } from "../Pending";
import { Screen } from "../Screen";
import { ShareButton } from "./ShareButton";

/** A whole screen that fetches a PDF, shows it and offers to share it. Children go above the viewer. */
export function PdfPage({ title, fetchPdf, children }) {
  const { t } = useTranslation();
  const request = useRequest(fetchPdf);
  const file = request.value;
  return (
    <Screen
      title={title}
      scroll={false}
      footer={<ShareButton label={t("sharing.sharePdf")} disabled={!file} getFile={() => file} />}
    >
      {children}
      {file ? <PdfViewer file={file} /> : <Pending {...request} text={t("sharing.preparing")} />}
    </Screen>
  );
}
