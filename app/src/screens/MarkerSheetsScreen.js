import { useTranslation } from "react-i18next";
import { fetchMarkerSheets } from "../api/files";
import { Banner } from "../components/Banner";
import { PdfPage } from "../components/sharing/PdfPage";

export function MarkerSheetsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <PdfPage title={t("help.markers.title")} fetchPdf={() => fetchMarkerSheets(route.params.paper)}>
      <Banner tone="warning" text={t("help.markers.advice")} />
    </PdfPage>
  );
}
