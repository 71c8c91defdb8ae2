import { useState } from "react";
import { useTranslation } from "react-i18next";
import { totalOfBundles } from "../../../../core/stock.js";
import { isRefusal } from "../../api/client";
import { performAction } from "../../api/measurements";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../state/connectionStore";
import { haptics } from "../../utils/haptics";
import { isClean } from "../../utils/review";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ConfirmModal } from "../ConfirmModal";
import { ErrorBanner } from "../ErrorBanner";

/** Locks the clean ones of the listed `bundles`, each at the version that the list showed when the user was asked. */
export function LockClean({ bundles }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { run, busy, error } = useAction();
  const [asked, setAsked] = useState(null);
  const [changedCodes, setChangedCodes] = useState([]);
  const clean = bundles.filter(isClean);

  async function lockAll(chosen) {
    setChangedCodes([]);
    for (const bundle of chosen) {
      await performAction("lock", bundle).catch((failure) =>
        isRefusal(failure) ? setChangedCodes((codes) => [...codes, bundle.bundleCode]) : Promise.reject(failure),
      );
    }
    haptics.commit();
  }

  function confirm() {
    setAsked(null);
    run(() => lockAll(asked));
  }

  return (
    <>
      <ErrorBanner error={error} />
      {changedCodes.length > 0 && (
        <Banner tone="warning" text={t("review.notLocked", { codes: changedCodes.join(", ") })} />
      )}
      {clean.length > 0 && (
        <Button
          size="large"
          icon="lock-closed-outline"
          label={t("review.lockClean", { count: clean.length })}
          busy={busy}
          disabled={!online}
          onPress={() => setAsked(clean)}
        />
      )}
      {asked && (
        <ConfirmModal
          visible
          title={t("review.lockClean", { count: asked.length })}
          text={t("review.lockCleanText", { amount: format.amount(totalOfBundles(asked)) })}
          confirmLabel={t("detail.actions.lock")}
          onConfirm={confirm}
          onCancel={() => setAsked(null)}
        />
      )}
    </>
  );
}
