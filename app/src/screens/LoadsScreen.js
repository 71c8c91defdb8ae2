import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { fetchLoads } from "../api/loads";
import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { Field } from "../components/Field";
import { LOAD_ICON } from "../components/loads/LoadPill";
import { LoadRow } from "../components/loads/LoadRow";
import { OfflineBanner } from "../components/OfflineBanner";
import { Pending } from "../components/Pending";
import { Screen } from "../components/Screen";
import { useRequest } from "../hooks/useRequest";
import { useOnline } from "../state/connectionStore";

/** One page of the loads that match the `query`, and on request the next. */
function Page({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useRequest(() => fetchLoads(query));
  const [goesOn, setGoesOn] = useState(false);
  if (!request.value) return <Pending {...request} />;

  const { loads, hasMore } = request.value;
  if (loads.length === 0 && query.search) return <EmptyState icon="search-outline" title={t("loads.noMatch")} />;
  if (loads.length === 0) return <EmptyState icon={LOAD_ICON} title={t("loads.empty")} text={t("loads.emptyAdvice")} />;
  return (
    <>
      {loads.map((load) => (
        <LoadRow key={load.id} load={load} onPress={() => navigation.navigate("Load", { id: load.id })} />
      ))}
      {hasMore && !goesOn && <Button kind="secondary" label={t("loads.earlier")} onPress={() => setGoesOn(true)} />}
      {goesOn && <Page query={{ ...query, before: loads.at(-1).number }} />}
    </>
  );
}

export function LoadsScreen({ navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  // The list is fetched afresh on the way back from a load.
  const isShown = useIsFocused();
  const [search, setSearch] = useState("");
  const create = () => navigation.navigate("Load");
  return (
    <Screen
      title={t("loads.title")}
      footer={<Button size="large" icon="add" label={t("loads.new")} disabled={!online} onPress={create} />}
    >
      <Field icon="search-outline" placeholder={t("loads.search")} value={search} onChangeText={setSearch} />
      <OfflineBanner text={t("loads.offline")} />
      {isShown && online && <Page key={search} query={{ search }} />}
    </Screen>
  );
}
