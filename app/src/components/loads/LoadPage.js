import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { fetchPackingList } from "../../api/files";
import { OfflineBanner } from "../OfflineBanner";
import { Screen } from "../Screen";
import { ExportButton } from "../sharing/ExportButton";
import { useSharing } from "../sharing/useSharing";

/** The frame of a load's screen, with the export of its packing list unless it `isUnsaved`. */
export function LoadPage({ load: { id, number }, isUnsaved, footer, ...screen }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { share, busy, banners } = useSharing((format) => fetchPackingList(id, format, i18n.language));
  const exportAs = (format) => (format === "pdf" ? navigation.navigate("PackingList", { id }) : share(format));
  return (
    <Screen
      title={number ? t("loads.name", { number }) : t("loads.new")}
      actions={number && <ExportButton notesKey="loads.formats" disabled={busy || isUnsaved} onChoose={exportAs} />}
      footer={
        <>
          <OfflineBanner text={t("loads.offline")} />
          {banners}
          {footer}
        </>
      }
      {...screen}
    />
  );
}
