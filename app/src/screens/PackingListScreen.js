import { useTranslation } from "react-i18next";
import { fetchPackingList } from "../api/files";
import { PdfPage } from "../components/sharing/PdfPage";

export function PackingListScreen({ route }) {
  const { t, i18n } = useTranslation();
  const fetchPdf = () => fetchPackingList(route.params.id, "pdf", i18n.language);
  return <PdfPage title={t("trade.shipping.packingList")} fetchPdf={fetchPdf} />;
}
