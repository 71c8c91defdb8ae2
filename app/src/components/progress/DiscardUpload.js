import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { discardUpload } from "../../sync/outbox";
import { Button } from "../Button";
import { ConfirmModal } from "../ConfirmModal";
import { ErrorBanner } from "../ErrorBanner";

/** Takes a queue item off the phone, after asking. */
export function DiscardUpload({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState(false);
  const { run, error } = useAction();
  const mayHaveArrived = item.attempts > 0 && !item.refusal;
  const photoText = mayHaveArrived ? "progress.mayHaveArrived" : "progress.discardText";

  function discard() {
    setConfirming(false);
    run(() => discardUpload(item).then(() => navigation.popToTop()));
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Button kind="plain" label={t("progress.discardPhoto")} onPress={() => setConfirming(true)} />
      <ConfirmModal
        visible={confirming}
        title={t("progress.discardTitle")}
        text={t(item.analysed ? "progress.here.discardText" : photoText)}
        confirmLabel={t("common.discard")}
        danger
        onConfirm={discard}
        onCancel={() => setConfirming(false)}
      />
    </>
  );
}
