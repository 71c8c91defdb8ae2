import { useState } from "react";
import { useTranslation } from "react-i18next";
import { markerSideText } from "../../../../core/units.js";
import { setMarkerSide } from "../../api/account";
import { errorText } from "../../api/errorText";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { SizeSheet } from "../SizeSheet";
import { Text } from "../Text";

/** The side of the account's markers, which new bundles are measured by. */
export function MarkerSide({ markerSideMm, units, online }) {
  const { t, i18n } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const take = (mm) => setMarkerSide(mm).then(() => null, errorText);
  return (
    <Card title={t("settings.markers.title")}>
      <ListRow
        icon="qr-code-outline"
        title={t("settings.markers.side")}
        detail={markerSideText(markerSideMm, units, i18n.language)}
        disabled={!online}
        onPress={() => setIsTyping(true)}
      />
      <Text variant="caption">{t(online ? "settings.markers.note" : "common.offline")}</Text>
      {isTyping && (
        <SizeSheet
          title={t("settings.markers.title")}
          size="markerSide"
          mm={markerSideMm}
          units={units}
          actions={[{ label: t("settings.markers.set"), take }]}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Card>
  );
}
