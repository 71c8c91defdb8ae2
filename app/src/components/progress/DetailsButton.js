import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";

export function DetailsButton({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Button kind="plain" label={t("progress.details")} onPress={() => navigation.popTo("Detail", { id })} />;
}
