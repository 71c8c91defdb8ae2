import { endOfDay } from "date-fns/endOfDay";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { byProduct, isInStock, withAmount } from "../../../core/stock.js";
import { fetchStockFile } from "../api/files";
import { fetchPastStock } from "../api/stock";
import { Banner } from "../components/Banner";
import { LoadButton } from "../components/loads/LoadButton";
import { useSelection } from "../components/loads/useSelection";
import { OfflineBanner } from "../components/OfflineBanner";
import { Pending } from "../components/Pending";
import { Screen } from "../components/Screen";
import { ExportButton } from "../components/sharing/ExportButton";
import { useSharing } from "../components/sharing/useSharing";
import { DayChoice } from "../components/stock/DayChoice";
import { ProductList } from "../components/stock/ProductList";
import { useRequest } from "../hooks/useRequest";
import { useMeasurementsStore } from "../state/measurementsStore";
import { useAccount, useUser } from "../state/sessionStore";

/** Added up from the phone's own list, so it needs no connection and always agrees with Home. */
function PresentStock({ selection }) {
  const { t } = useTranslation();
  const account = useAccount();
  const summaries = useMeasurementsStore((cache) => cache.summaries);
  const isIncomplete = useMeasurementsStore((cache) => cache.cursor === null || cache.catchingUp);
  const rows = useMemo(
    () => byProduct([...summaries.values()].filter(isInStock).map(withAmount), account),
    [summaries, account],
  );
  return (
    <>
      {isIncomplete && <Banner tone="warning" text={t("home.catchingUp")} />}
      <ProductList rows={rows} selection={selection} />
    </>
  );
}

function PastStock({ asOf }) {
  const request = useRequest(() => fetchPastStock(asOf));
  return request.value ? <ProductList rows={request.value} asOf={asOf} /> : <Pending {...request} />;
}

export function StockScreen() {
  const { t, i18n } = useTranslation();
  const isSupervisor = useUser().role === "supervisor";
  const [day, setDay] = useState(null);
  const asOf = day && endOfDay(day).toISOString();
  const selection = useSelection();
  const { share, busy, banners } = useSharing((format) => fetchStockFile(asOf, format, i18n.language));

  return (
    <Screen
      title={t("trade.shipping.stock")}
      scroll={false}
      actions={<ExportButton formats={["csv", "xls"]} notesKey="stock.formats" disabled={busy} onChoose={share} />}
      footer={!asOf && selection.bundles.length > 0 && <LoadButton selection={selection} />}
    >
      <DayChoice day={day} onChange={setDay} />
      <OfflineBanner text={asOf ? undefined : t("home.offline")} />
      {banners}
      {asOf ? <PastStock key={asOf} asOf={asOf} /> : <PresentStock selection={isSupervisor ? selection : null} />}
    </Screen>
  );
}
