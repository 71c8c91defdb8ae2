import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../state/sessionStore";
import { Banner } from "../Banner";
import { LOAD_ICON } from "../loads/LoadPill";

/** Names the load that the bundle is on, if any, and leads the supervisor there. */
export function LoadNotice({ measurement: { load, shippedAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isSupervisor = useUser().role === "supervisor";
  if (!load) return null;

  function open() {
    // A second screen of the same load would leave the first one out of date.
    if (navigation.getState().routes.at(-2)?.name === "Load") navigation.goBack();
    else navigation.navigate("Load", { id: load.id });
  }

  return (
    <Banner
      icon={LOAD_ICON}
      title={`${t("loads.name", { number: load.number })} · ${load.customer}`}
      text={shippedAt ? `${t("trade.shipping.shipped")} ${format.dateTime(shippedAt)}` : t("trade.shipping.open")}
      actionLabel={isSupervisor && t("home.show")}
      onAction={open}
    />
  );
}
