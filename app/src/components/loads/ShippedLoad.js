import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LOAD_TEXTS } from "../../../../core/validation.js";
import { fetchPackingList } from "../../api/files";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../state/connectionStore";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { ConfirmModal } from "../ConfirmModal";
import { ErrorBanner } from "../ErrorBanner";
import { Fact } from "../Fact";
import { ShareButton } from "../sharing/ShareButton";
import { Totals } from "../stock/Totals";
import { LoadBundles } from "./LoadBundles";
import { LoadPage } from "./LoadPage";

/** A load that has left: its packing list, and the way to undo it. `actions` are useLoad's. */
export function ShippedLoad({ load, actions }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [isAsking, setIsAsking] = useState(false);

  function undo() {
    setIsAsking(false);
    actions.unship();
  }

  const reload = () => actions.reload();
  const getFile = () => fetchPackingList(load.id, "pdf", i18n.language);
  return (
    <LoadPage load={load} footer={<ShareButton label={t("loads.share")} disabled={!online} getFile={getFile} />}>
      <Totals totals={load.totals} />
      <Banner tone="success" title={t("trade.shipping.shipped")} text={format.dateTime(load.shippedAt)} />
      <Card>
        {LOAD_TEXTS.filter((name) => load[name]).map((name) => (
          <Fact key={name} label={t(`trade.shipping.${name}`)} value={load[name]} />
        ))}
        <Button
          kind="secondary"
          icon="arrow-undo-outline"
          label={t("loads.unship")}
          busy={actions.busy}
          disabled={!online}
          onPress={() => setIsAsking(true)}
        />
        <ErrorBanner error={actions.error} onReload={reload} />
      </Card>
      <LoadBundles ids={load.measurementIds} onReload={reload} />
      <ConfirmModal
        visible={isAsking}
        title={t("loads.unshipTitle")}
        text={t("loads.unshipText")}
        confirmLabel={t("loads.unship")}
        onConfirm={undo}
        onCancel={() => setIsAsking(false)}
      />
    </LoadPage>
  );
}
