import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAnalyserStore } from "../analysis/analyseQueue";
import { BundleForm } from "../components/bundle/BundleForm";
import { failedBundle, newBundle, parkedUpload } from "../components/bundle/subjects";
import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { ErrorBanner } from "../components/ErrorBanner";
import { LeaveGuard } from "../components/LeaveGuard";
import { OfflineBanner } from "../components/OfflineBanner";
import { Screen } from "../components/Screen";
import { Thumbnail } from "../components/Thumbnail";
import { useAction } from "../hooks/useAction";
import { useLocalPhotoUri } from "../hooks/usePhotoUri";
import { continueAt } from "../navigation/shortcuts";
import { TOUCH } from "../theme";
import { haptics } from "../utils/haptics";

function findSubject({ parkedId, failedId } = {}) {
  if (parkedId) return parkedUpload(parkedId);
  return failedId ? failedBundle(failedId) : newBundle();
}

export function BundleFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [subject] = useState(() => findSubject(route.params));
  const photoUri = useLocalPhotoUri(subject?.photoPath);
  const { run, busy, error } = useAction();
  const sent = useRef(false);
  const canAnalyse = useAnalyserStore(({ isReady }) => isReady);

  if (!subject) {
    return (
      <Screen title={t("bundle.title")}>
        <EmptyState icon="camera-outline" text={t("bundle.noPhoto")} />
      </Screen>
    );
  }

  const send = (form) =>
    run(async () => {
      await subject.send(form);
      sent.current = true;
      haptics.commit();
      continueAt(navigation, "Results", { id: subject.id });
    });

  const mainAction = subject.isStored
    ? { label: t("common.save") }
    : { icon: "scan-outline", label: t("bundle.analyse") };

  const renderFrame = ({ fields, submit, isDirty }) => (
    <Screen
      title={t("bundle.title")}
      actions={subject.photoPath && <Thumbnail uri={photoUri} size={TOUCH} />}
      footer={
        <>
          <ErrorBanner error={error} />
          {(subject.isStored || !canAnalyse) && (
            <OfflineBanner text={t(subject.isStored ? "common.offline" : "progress.willAnalyse")} />
          )}
          <Button size="large" {...mainAction} busy={busy} onPress={submit} />
        </>
      }
    >
      {fields}
      <LeaveGuard active={isDirty && !subject.keepEntry} mayLeave={() => sent.current} />
    </Screen>
  );

  return (
    <BundleForm
      initial={subject.initial}
      measurementId={subject.id}
      entry={subject.entry}
      onEntry={subject.keepEntry}
      onSubmit={send}
      renderFrame={renderFrame}
    />
  );
}
