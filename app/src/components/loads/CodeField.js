import { useState } from "react";
import { useTranslation } from "react-i18next";
import { bundleCodeKey } from "../../../../core/validation.js";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { syncNow } from "../../sync/sync";
import { haptics } from "../../utils/haptics";
import { Banner } from "../Banner";
import { Field } from "../Field";
import { searchKeysOf } from "../home/search";
import { IconButton } from "../IconButton";
import { whyNotLoadable } from "./refusals";

function findByCode(code) {
  const wanted = bundleCodeKey(code);
  return [...useMeasurementsStore.getState().summaries.values()].find((bundle) => searchKeysOf(bundle).code === wanted);
}

/**
 * Takes one bundle code after another, each ended by Enter as a scanner does. Whoever scans looks at the tags, so
 * refusals stay until they are closed.
 */
export function CodeField({ loadId, ids, readOnly, onAdd }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [refusals, setRefusals] = useState([]);
  const [news, setNews] = useState(null);

  const offer = useStableCallback((code, bundle) => {
    if (ids.includes(bundle?.id)) return setNews(t("loads.alreadyHere", { code: bundle.bundleCode }));
    const refusal = bundle
      ? whyNotLoadable(bundle, { loadId, count: ids.length })
      : t("loads.refusals.unknown", { code });
    setNews(refusal ? null : t("loads.added", { code: bundle.bundleCode }));
    if (refusal) return setRefusals((earlier) => [...new Set([...earlier, refusal])]);
    haptics.select();
    return onAdd(bundle);
  });

  async function enter(text) {
    const code = text.trim();
    setTyped("");
    if (!code) return;
    // A colleague may have submitted it a moment ago.
    const known = findByCode(code);
    if (!known || whyNotLoadable(known, { loadId })) await syncNow();
    offer(code, findByCode(code));
  }

  return (
    <>
      <Field
        icon="barcode-outline"
        label={t("loads.scan")}
        hint={news}
        value={typed}
        readOnly={readOnly}
        onChangeText={setTyped}
        onSubmitEditing={({ nativeEvent }) => enter(nativeEvent.text)}
        blurOnSubmit={false}
        autoCapitalize="none"
        autoCorrect={false}
        right={<IconButton icon="add" label={t("loads.add")} disabled={!typed.trim()} onPress={() => enter(typed)} />}
      />
      {refusals.length > 0 && (
        <Banner
          tone="danger"
          text={refusals.join("\n")}
          actionLabel={t("common.close")}
          onAction={() => setRefusals([])}
        />
      )}
    </>
  );
}
