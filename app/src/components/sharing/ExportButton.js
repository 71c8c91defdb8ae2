import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../state/connectionStore";
import { IconButton } from "../IconButton";
import { FormatModal } from "./FormatModal";

/** Goes beside a screen's title, and opens a FormatModal with the other props. */
export function ExportButton({ disabled, ...sheet }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon="download-outline"
        kind="fill"
        label={t("sharing.export")}
        disabled={disabled || !online}
        onPress={() => setIsChoosing(true)}
      />
      <FormatModal visible={isChoosing} onClose={() => setIsChoosing(false)} {...sheet} />
    </>
  );
}
