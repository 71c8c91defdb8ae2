import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useUser } from "../../state/sessionStore";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { LOAD_ICON } from "../loads/LoadPill";
import { SheetModal } from "../SheetModal";
import { Text } from "../Text";

const ENTRIES = [
  { screen: "Stock", icon: "layers-outline", titleKey: "trade.shipping.stock" },
  { screen: "Loads", icon: LOAD_ICON, titleKey: "loads.title", role: "supervisor" },
  { screen: "Team", icon: "people-outline", titleKey: "team.title", role: "supervisor" },
  { screen: "Integration", icon: "git-network-outline", titleKey: "integration.title", role: "supervisor" },
  { screen: "Settings", icon: "settings-outline", titleKey: "settings.title" },
  { screen: "Help", icon: "help-circle-outline", titleKey: "help.title" },
  { screen: "Account", icon: "person-circle-outline", titleKey: "account.title" },
];

export function MenuModal({ visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

  function open(screen) {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <SheetModal visible={visible} title={t("home.menu")} onClose={onClose}>
      <Card>
        <Text variant="label">{`${user.displayName} · ${t(`team.roles.${user.role}`)}`}</Text>
        {ENTRIES.filter(({ role }) => !role || role === user.role).map(({ screen, icon, titleKey }) => (
          <ListRow key={screen} icon={icon} title={t(titleKey)} onPress={() => open(screen)} />
        ))}
      </Card>
    </SheetModal>
  );
}
