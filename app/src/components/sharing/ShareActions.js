import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { can } from "../../../../core/rights.js";
import { fetchExport } from "../../api/files";
import { useOnline } from "../../state/connectionStore";
import { useUser } from "../../state/sessionStore";
import { Tool, ToolRow } from "../Tool";
import { FormatModal } from "./FormatModal";
import { useSharing } from "./useSharing";

/** Detail's row of Export, Share and Print tag. Share sends the PDF, which any partner can open. */
export function ShareActions({ measurement, hasUnsentEdits }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const online = useOnline();
  const { id } = measurement;
  const { share, busy, banners } = useSharing((format) => fetchExport(id, format, i18n.language));
  const [isChoosing, setIsChoosing] = useState(false);
  if (!can("export", user, measurement)) return null;

  function exportAs(format) {
    if (format === "pdf") navigation.navigate("ExportPreview", { id });
    else share(format);
  }

  // A file or tag would leave out the corrections that the user has yet to send.
  const isMidEdit = hasUnsentEdits && can("edit", user, measurement);
  const tool = { kind: "card", disabled: !online || busy || isMidEdit };
  return (
    <>
      <ToolRow>
        <Tool icon="download-outline" label={t("sharing.export")} onPress={() => setIsChoosing(true)} {...tool} />
        <Tool icon="share-outline" label={t("sharing.share")} onPress={() => share("pdf")} {...tool} />
        <Tool
          icon="pricetag-outline"
          label={t("sharing.printTag")}
          onPress={() => navigation.navigate("Tag", { id })}
          {...tool}
        />
      </ToolRow>
      {banners}
      <FormatModal
        visible={isChoosing}
        notesKey="sharing.formats"
        onChoose={exportAs}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
