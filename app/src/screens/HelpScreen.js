import { useTranslation } from "react-i18next";
import { TUTORIALS } from "../api/help";
import { Card } from "../components/Card";
import { ContactForm } from "../components/help/ContactForm";
import { Faq } from "../components/help/Faq";
import { ListRow } from "../components/ListRow";
import { OfflineBanner } from "../components/OfflineBanner";
import { Screen } from "../components/Screen";
import { useOnline } from "../state/connectionStore";

const PAPERS = ["a4", "letter"];

export function HelpScreen({ navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Screen title={t("help.title")}>
      <OfflineBanner text={t("help.offline")} />
      <Card title={t("help.tutorials.title")}>
        {TUTORIALS.map((tutorial) => (
          <ListRow
            key={tutorial}
            icon="play"
            title={t(`help.tutorials.${tutorial}`)}
            disabled={!online}
            onPress={() => navigation.navigate("Tutorial", { tutorial })}
          />
        ))}
      </Card>
      <Card title={t("help.markers.title")}>
        {PAPERS.map((paper) => (
          <ListRow
            key={paper}
            icon="print-outline"
            title={t(`help.markers.${paper}`)}
            disabled={!online}
            onPress={() => navigation.navigate("MarkerSheets", { paper })}
          />
        ))}
      </Card>
      <Faq />
      <ContactForm />
    </Screen>
  );
}
