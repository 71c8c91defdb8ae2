import { useTranslation } from "react-i18next";
import { fetchLoad } from "../api/loads";
import { OpenLoad } from "../components/loads/OpenLoad";
import { ShippedLoad } from "../components/loads/ShippedLoad";
import { useLoad } from "../components/loads/useLoad";
import { OfflineBanner } from "../components/OfflineBanner";
import { Pending } from "../components/Pending";
import { Screen } from "../components/Screen";
import { useRequest } from "../hooks/useRequest";
import { newId } from "../utils/newId";

function Load({ first, addedIds }) {
  const { load, changes, actions } = useLoad({ load: first, changes: { addedIds } });
  if (load.shippedAt) return <ShippedLoad load={load} actions={actions} />;
  return <OpenLoad key={load.version} load={load} changes={changes} actions={actions} />;
}

/** The load with the route's `id`, or else a new one. `addedIds` are bundles that were selected for it. */
export function LoadScreen({ route }) {
  const { t } = useTranslation();
  const { id, addedIds } = route.params ?? {};
  const request = useRequest(async () => (id ? fetchLoad(id) : { id: newId(), measurementIds: [] }));
  if (request.value) return <Load first={request.value} addedIds={addedIds} />;
  return (
    <Screen title={t("loads.title")}>
      <OfflineBanner text={t("loads.offline")} />
      <Pending {...request} />
    </Screen>
  );
}
