import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { totalOfBundles } from "../../../../core/stock.js";
import { fetchLoads } from "../../api/loads";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../state/connectionStore";
import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { OfflineBanner } from "../OfflineBanner";
import { SheetModal } from "../SheetModal";
import { LOAD_ICON } from "./LoadPill";
import { LoadRow } from "./LoadRow";

/** Takes a selection to a new load, and first offers those that have not been shipped, if there are any. */
export function LoadButton({ selection, onTaken }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const online = useOnline();
  const { run, busy, error } = useAction();
  const [offered, setOffered] = useState([]);
  const { bundles } = selection;

  function takeTo(id) {
    setOffered([]);
    navigation.navigate("Load", { id, addedIds: bundles.map((bundle) => bundle.id) });
    selection.clear();
    onTaken?.();
  }

  async function start() {
    const { loads } = await fetchLoads({ shipped: false });
    if (loads.length > 0) setOffered(loads);
    else takeTo();
  }

  const amount = format.amount(totalOfBundles(bundles));
  return (
    <>
      {online ? <ErrorBanner error={error} /> : <OfflineBanner text={t("loads.offline")} />}
      <Button
        size="large"
        icon={LOAD_ICON}
        label={`${t("loads.take", { count: bundles.length })} · ${amount.replaceAll(" ", "\u00a0")}`}
        busy={busy}
        disabled={!online || bundles.length === 0}
        onPress={() => run(start)}
      />
      <SheetModal
        visible={offered.length > 0}
        title={t("loads.which")}
        onClose={() => setOffered([])}
        footer={<Button size="large" icon="add" label={t("loads.new")} onPress={() => takeTo()} />}
      >
        {offered.map((load) => (
          <LoadRow key={load.id} load={load} onPress={() => takeTo(load.id)} />
        ))}
      </SheetModal>
    </>
  );
}
