import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { CardRow } from "../CardRow";
import { Pill } from "../Pill";
import { AmountLine } from "../stock/AmountLine";
import { LOAD_ICON } from "./LoadPill";

export function LoadRow({ load: { number, customer, order, shippedAt, totals }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <CardRow testID="load" onPress={onPress}>
      <AmountLine
        title={`${t("loads.name", { number })} · ${customer}`}
        detail={[t("home.bundles", { count: totals.bundles }), order].filter(Boolean).join(" · ")}
        amount={totals}
      >
        {shippedAt ? (
          <Pill tone="success" icon={LOAD_ICON} label={`${t("trade.shipping.shipped")} ${format.date(shippedAt)}`} />
        ) : (
          <Pill tone="info" icon="create-outline" label={t("trade.shipping.open")} />
        )}
      </AmountLine>
    </CardRow>
  );
}
