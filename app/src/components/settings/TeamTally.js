import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ruleOf } from "../../../../core/tally-rules.js";
import { addressSchema, ruleEntryOf, ruleEntrySchema } from "../../../../core/validation.js";
import { updateAccount } from "../../api/account";
import { EditModal } from "../account/EditModal";
import { RuleFields } from "../bundle/RuleFields";
import { Card } from "../Card";
import { FormField } from "../FormField";
import { ListRow } from "../ListRow";
import { Text } from "../Text";

const addressForm = z.object({ address: addressSchema });

/** The supervisor's settings for the whole team's tallies: the rule of new bundles, and the address on sheets. */
export function TeamTally({ account, units, online }) {
  const { t, i18n } = useTranslation();
  const [dialog, setDialog] = useState(null);
  const opens = (name) => ({ title: t(`trade.terms.${name}`), disabled: !online, onPress: () => setDialog(name) });
  const sheet = (name) => ({ title: t(`trade.terms.${name}`), onSave: updateAccount, onClose: () => setDialog(null) });
  return (
    <Card title={t("rule.teamTitle")}>
      <ListRow
        icon="calculator-outline"
        detail={t(`trade.tallyRules.${ruleOf(account).tallyRule}`)}
        {...opens("tallyRule")}
      />
      <ListRow icon="location-outline" detail={account.address} {...opens("address")} />
      <Text variant="caption">{t(online ? "rule.teamNote" : "common.offline")}</Text>
      {dialog === "tallyRule" && (
        <EditModal
          schema={ruleEntrySchema}
          initial={ruleEntryOf(account, units, i18n.language)}
          {...sheet("tallyRule")}
        >
          {(control) => <RuleFields control={control} hasUnedged />}
        </EditModal>
      )}
      {dialog === "address" && (
        <EditModal schema={addressForm} initial={{ address: account.address ?? "" }} {...sheet("address")}>
          {(control) => (
            <FormField control={control} name="address" aria-label={t("trade.terms.address")} multiline autoFocus />
          )}
        </EditModal>
      )}
    </Card>
  );
}
