import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { totalOfBundles } from "../../../../core/stock.js";
import { hasUnsent } from "../../editing/history";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../state/connectionStore";
import { useEditsStore } from "../../state/editsStore";
import { useUser } from "../../state/sessionStore";
import { space } from "../../theme";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Card } from "../Card";
import { ConfirmModal } from "../ConfirmModal";
import { ErrorBanner } from "../ErrorBanner";
import { FormField } from "../FormField";
import { LeaveGuard } from "../LeaveGuard";
import { Totals } from "../stock/Totals";
import { CodeField } from "./CodeField";
import { LoadBundles, useBundlesOf } from "./LoadBundles";
import { LoadPage } from "./LoadPage";
import { LOAD_ICON } from "./LoadPill";
import { useLoadForm } from "./useLoadForm";

/** A load that can still change. The props are useLoad's. */
export function OpenLoad({ load, changes, actions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const user = useUser();
  const { control, handleSubmit, ids, add, remove, isUnsaved, unsavedChanges } = useLoadForm(load, changes);
  // The texts that would be shipped, or "delete", while the user is asked.
  const [asked, setAsked] = useState(null);

  const bundles = useBundlesOf(ids);
  const totals = totalOfBundles(bundles);
  const disabled = !online || actions.busy;
  // Shipping would lock figures that lack the corrections which this phone still holds.
  const edits = useEditsStore((byUser) => byUser[user.id]);
  const midEdit = bundles.filter(({ id }) => edits?.[id] && hasUnsent(edits[id].history));

  const reload = () => actions.reload(unsavedChanges());
  const save = handleSubmit((texts) => actions.save({ ...texts, measurementIds: ids }));

  function confirm() {
    setAsked(null);
    if (asked === "delete") actions.remove();
    else actions.ship(isUnsaved && { ...asked, measurementIds: ids });
  }

  const question =
    asked === "delete"
      ? { title: t("loads.deleteTitle"), text: t("loads.deleteText"), confirmLabel: t("common.delete"), danger: true }
      : {
          title: t("loads.shipTitle", { customer: asked?.customer }),
          text: `${t("home.bundles", { count: ids.length })} · ${format.amount(totals)}\n${t("loads.shipText")}`,
          confirmLabel: t("loads.ship"),
        };
  // The reply to a save replaces the form, so nothing can be typed or scanned meanwhile.
  const field = (name, style) => (
    <FormField
      control={control}
      name={name}
      label={t(`trade.shipping.${name}`)}
      readOnly={actions.busy}
      style={style}
    />
  );

  const footer = (
    <>
      <ErrorBanner error={actions.error} onReload={reload} />
      {midEdit.length > 0 && (
        <Banner
          tone="warning"
          text={t("loads.unsent", { codes: midEdit.map(({ bundleCode }) => bundleCode).join(", ") })}
        />
      )}
      <ButtonRow>
        <Button
          size="large"
          kind="secondary"
          label={t(isUnsaved || !load.version ? "common.save" : "loads.saved")}
          disabled={disabled || !isUnsaved}
          onPress={save}
        />
        <Button
          size="large"
          icon={LOAD_ICON}
          label={t("loads.ship")}
          busy={actions.busy}
          disabled={disabled || ids.length === 0 || midEdit.length > 0}
          onPress={handleSubmit((texts) => setAsked(texts))}
        />
      </ButtonRow>
    </>
  );

  return (
    <LoadPage load={load} isUnsaved={isUnsaved} footer={footer}>
      <Totals totals={totals} />
      <CodeField loadId={load.id} ids={ids} readOnly={actions.busy} onAdd={add} />
      <Card>
        {field("customer")}
        <View style={styles.pair}>
          {field("order", styles.half)}
          {field("vehicle", styles.half)}
        </View>
        {field("reference")}
      </Card>
      <LoadBundles ids={ids} onReload={reload} onRemove={remove} />
      {load.version && (
        <Button kind="danger" label={t("loads.delete")} disabled={disabled} onPress={() => setAsked("delete")} />
      )}
      {asked && <ConfirmModal visible {...question} onConfirm={confirm} onCancel={() => setAsked(null)} />}
      <LeaveGuard active={isUnsaved} mayLeave={actions.isDeleted} />
    </LoadPage>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.md },
  half: { flex: 1 },
});
