import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { can } from "../../../../core/rights.js";
import { fetchExport } from "../../api/files";
import { shareFile } from "../../device/shareFile";
import { useAction } from "../../hooks/useAction";
import { useOnline } from "../../state/connectionStore";
import { useUser } from "../../state/sessionStore";
import { Banner } from "../Banner";
import { Card } from "../Card";
import { ErrorBanner } from "../ErrorBanner";
import { ListRow } from "../ListRow";
import { SheetModal } from "../SheetModal";
import { Tool, ToolRow } from "../Tool";

const FORMAT_ICONS = { csv: "list-outline", xls: "grid-outline", pdf: "document-text-outline" };

/** Detail's row of Export, Share and Print tag. Share sends the PDF, which any partner can open. */
export function ShareActions({ measurement, hasUnsentEdits }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const online = useOnline();
  const { run, busy, error } = useAction();
  const [isChoosing, setIsChoosing] = useState(false);
  const [fetching, setFetching] = useState(null);
  if (!can("export", user, measurement)) return null;

  const { id } = measurement;

  const share = (format) =>
    run(async () => {
      const cancelled = new Promise((cancel) => setFetching({ cancel }));
      const fetched = Promise.race([fetchExport(id, format, i18n.language), cancelled]);
      const file = await fetched.finally(() => setFetching(null));
      if (file) await shareFile(file);
    });

  function exportAs(format) {
    setIsChoosing(false);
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
      {fetching && (
        <Banner
          icon="hourglass-outline"
          text={t("detail.preparingFile")}
          actionLabel={t("common.cancel")}
          onAction={() => fetching.cancel()}
        />
      )}
      <ErrorBanner error={error} />
      <SheetModal visible={isChoosing} title={t("sharing.export")} onClose={() => setIsChoosing(false)}>
        <Card>
          {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
            <ListRow
              key={format}
              icon={icon}
              title={format.toUpperCase()}
              detail={t(`sharing.formats.${format}`)}
              onPress={() => exportAs(format)}
            />
          ))}
        </Card>
      </SheetModal>
    </>
  );
}
