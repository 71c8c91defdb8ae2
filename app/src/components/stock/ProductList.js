import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { productKey, productName, totalOf } from "../../../../core/stock.js";
import { space } from "../../theme";
import { CardRow } from "../CardRow";
import { EmptyState } from "../EmptyState";
import { Pill } from "../Pill";
import { AmountLine } from "./AmountLine";
import { ProductModal } from "./ProductModal";
import { Totals } from "./Totals";

/** The stock's total and its `rows`, of the past if there is an `asOf`. A `selection` lets bundles be picked. */
export function ProductList({ rows, asOf, selection }) {
  const { t, i18n } = useTranslation();
  const [openKey, setOpenKey] = useState(null);
  const open = openKey && rows.find((row) => productKey(row) === openKey);

  function renderRow({ item: row }) {
    const count = selection ? row.lots.filter(selection.has).length : 0;
    return (
      <CardRow testID="product" onPress={() => setOpenKey(productKey(row))}>
        <AmountLine
          title={productName(row, i18n.language)}
          detail={t("home.bundles", { count: row.bundles })}
          amount={row}
        >
          {count > 0 && <Pill tone="info" icon="checkmark" label={t("loads.selected", { number: count })} />}
        </AmountLine>
      </CardRow>
    );
  }

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={(row) => productKey(row)}
        renderItem={renderRow}
        ListHeaderComponent={<Totals totals={totalOf(rows)} />}
        ListEmptyComponent={<EmptyState icon="layers-outline" title={t("stock.empty")} text={t("stock.meaning")} />}
        contentContainerStyle={styles.content}
      />
      {open && <ProductModal product={open} asOf={asOf} selection={selection} onClose={() => setOpenKey(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm },
});
