import { useTranslation } from "react-i18next";
import { setMarkerSide } from "../api/account";
import { fetchMarkerSheets } from "../api/files";
import { Banner } from "../components/Banner";
import { PdfPage } from "../components/sharing/PdfPage";

/** Another print may have another size, so the next bundle asks for it. */
async function fetchSheets(paper, language) {
  const [sheets] = await Promise.all([fetchMarkerSheets(paper, language), setMarkerSide(null)]);
  return sheets;
}

export function MarkerSheetsScreen({ route }) {
  const { t, i18n } = useTranslation();
  return (
    <PdfPage title={t("help.markers.title")} fetchPdf={() => fetchSheets(route.params.paper, i18n.language)}>
      <Banner tone="warning" text={t("help.markers.advice")} />
    </PdfPage>
  );
}
