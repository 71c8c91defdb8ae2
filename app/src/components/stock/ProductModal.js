import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { inCodeOrder, productName } from "../../../../core/stock.js";
import { fetchPastBundles } from "../../api/stock";
import { useRequest } from "../../hooks/useRequest";
import { space } from "../../theme";
import { Button } from "../Button";
import { CardRow } from "../CardRow";
import { IconButton } from "../IconButton";
import { LoadPill } from "../loads/LoadPill";
import { SelectionBar } from "../loads/SelectionBar";
import { Pending } from "../Pending";
import { SheetModal } from "../SheetModal";
import { Tick } from "../Tick";
import { AmountLine } from "./AmountLine";

function Bundles({ bundles, selection, onOpen }) {
  const { t } = useTranslation();
  const ordered = useMemo(() => inCodeOrder(bundles), [bundles]);

  const picking = (bundle) => ({
    role: "checkbox",
    selected: selection.has(bundle),
    onPress: () => selection.toggle(bundle),
    right: (
      <IconButton
        icon="chevron-forward"
        label={t("detail.title", { code: bundle.bundleCode })}
        onPress={() => onOpen(bundle)}
      />
    ),
  });

  const renderRow = ({ item: bundle }) => (
    <CardRow testID="bundle" {...(selection ? picking(bundle) : { onPress: () => onOpen(bundle) })}>
      {selection && <Tick isOn={selection.has(bundle)} />}
      <AmountLine title={bundle.bundleCode} amount={bundle}>
        {bundle.load && <LoadPill load={bundle.load} />}
      </AmountLine>
    </CardRow>
  );

  return <FlatList data={ordered} renderItem={renderRow} windowSize={5} contentContainerStyle={styles.rows} />;
}

function PastBundles({ asOf, product, onOpen }) {
  const request = useRequest(() => fetchPastBundles(asOf, product));
  return request.value ? <Bundles bundles={request.value} onOpen={onOpen} /> : <Pending {...request} />;
}

/** The bundles behind one row of the stock. */
export function ProductModal({ product, asOf, selection, onClose }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  function open({ id }) {
    onClose();
    navigation.navigate("Detail", { id });
  }

  const footer = selection && (
    <SelectionBar selection={selection} listed={product.lots}>
      <Button label={t("common.done")} onPress={onClose} />
    </SelectionBar>
  );
  return (
    <SheetModal visible title={productName(product, i18n.language)} scroll={false} footer={footer} onClose={onClose}>
      {asOf ? (
        <PastBundles asOf={asOf} product={product} onOpen={open} />
      ) : (
        <Bundles bundles={product.lots} selection={selection} onOpen={open} />
      )}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
});
