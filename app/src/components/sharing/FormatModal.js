import { useTranslation } from "react-i18next";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { SheetModal } from "../SheetModal";

const ICONS = { csv: "list-outline", xls: "grid-outline", pdf: "document-text-outline" };

/** Chooses an export's format. The texts under `notesKey` say what each one holds. */
export function FormatModal({ visible, formats = Object.keys(ICONS), notesKey, onChoose, onClose }) {
  const { t } = useTranslation();

  function choose(format) {
    onClose();
    onChoose(format);
  }

  return (
    <SheetModal visible={visible} title={t("sharing.export")} onClose={onClose}>
      <Card>
        {formats.map((format) => (
          <ListRow
            key={format}
            icon={ICONS[format]}
            title={format.toUpperCase()}
            detail={t(`${notesKey}.${format}`)}
            onPress={() => choose(format)}
          />
        ))}
      </Card>
    </SheetModal>
  );
}
