import { useTranslation } from "react-i18next";
import { fetchExport } from "../api/files";
import { PdfPage } from "../components/sharing/PdfPage";

export function ExportPreviewScreen({ route }) {
  const { t, i18n } = useTranslation();
  return <PdfPage title={t("sharing.report")} fetchPdf={() => fetchExport(route.params.id, "pdf", i18n.language)} />;
}
