import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { isPublished } from "../../../../core/rights.js";
import { productName, withAmount } from "../../../../core/stock.js";
import { useMeasurementsStore } from "../../state/measurementsStore";
import { Banner } from "../Banner";
import { CardRow } from "../CardRow";
import { Marks } from "../home/Marks";
import { IconButton } from "../IconButton";
import { StatusChip } from "../StatusChip";
import { AmountLine } from "../stock/AmountLine";

/** The summaries of these ids, as far as the phone has them. */
export function useBundlesOf(ids) {
  const summaries = useMeasurementsStore((cache) => cache.summaries);
  return ids.flatMap((id) => summaries.get(id) ?? []);
}

const Row = memo(function Row({ bundle, onRemove }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { id, bundleCode } = bundle;
  const removeButton = onRemove && (
    <IconButton icon="close" label={t("loads.remove", { code: bundleCode })} onPress={() => onRemove(id)} />
  );
  return (
    <CardRow testID="bundle" right={removeButton} onPress={() => navigation.navigate("Detail", { id })}>
      <AmountLine title={bundleCode} detail={productName(bundle, i18n.language)} amount={withAmount(bundle)}>
        {isPublished(bundle) ? <Marks bundle={bundle} /> : <StatusChip status={bundle.status} />}
      </AmountLine>
    </CardRow>
  );
});

/** A load's bundles, the last one added first. With `onRemove(id)` each can be taken off. */
export function LoadBundles({ ids, onRemove, onReload }) {
  const { t } = useTranslation();
  const bundles = useBundlesOf([...ids].reverse());
  return (
    <>
      {bundles.length < ids.length && (
        <Banner tone="warning" text={t("loads.missing")} actionLabel={t("common.reload")} onAction={onReload} />
      )}
      {bundles.map((bundle) => (
        <Row key={bundle.id} bundle={bundle} onRemove={onRemove} />
      ))}
    </>
  );
}
