import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";

export function BackButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label={t("common.back")} onPress={() => navigation.goBack()} {...props} />;
}
