import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { BundleForm } from "../components/bundle/BundleForm";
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
import { useQueueStore } from "../state/queueStore";
import { useSettingsStore } from "../state/settingsStore";
import { takenCodes } from "../state/takenCodes";
import { captureFor, currentWork } from "../state/workStore";
import { queueBundle, resend } from "../sync/outbox";
import { TOUCH } from "../theme";
import { nextForm } from "../utils/bundleForm";
import { haptics } from "../utils/haptics";

/** What the form is about: the parked upload `parkedId`, or else the photo just taken. Null when that is gone. */
function findSubject(parkedId) {
  if (parkedId) {
    const item = useQueueStore.getState().items.find(({ localId }) => localId === parkedId);
    if (!item?.refusal) return null;
    return {
      id: parkedId,
      photoPath: item.photoPath,
      initial: item.payload,
      send: (form) => resend(item, { payload: form }),
    };
  }
  const work = currentWork();
  const capture = captureFor(work, null);
  if (!capture) return null;
  const initial = nextForm(work, useSettingsStore.getState(), takenCodes());
  return { ...capture, initial, send: (form) => queueBundle(capture, form) };
}

export function BundleFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [subject] = useState(() => findSubject(route.params?.parkedId));
  const photoUri = useLocalPhotoUri(subject?.photoPath);
  const { run, busy, error } = useAction();
  const sent = useRef(false);

  if (!subject) {
    return (
      <Screen title={t("bundle.title")}>
        <EmptyState icon="camera-outline" text={t("bundle.noPhoto")} />
      </Screen>
    );
  }

  const analyse = (form) =>
    run(async () => {
      await subject.send(form);
      sent.current = true;
      haptics.commit();
      continueAt(navigation, "Results", { id: subject.id });
    });

  const renderFrame = ({ fields, submit, isDirty }) => (
    <Screen
      title={t("bundle.title")}
      actions={<Thumbnail uri={photoUri} size={TOUCH} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <OfflineBanner text={t("progress.willAnalyse")} />
          <Button size="large" icon="scan-outline" label={t("bundle.analyse")} busy={busy} onPress={submit} />
        </>
      }
    >
      {fields}
      <LeaveGuard active={isDirty} mayLeave={() => sent.current} />
    </Screen>
  );

  return (
    <BundleForm initial={subject.initial} measurementId={subject.id} onSubmit={analyse} renderFrame={renderFrame} />
  );
}
