import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useUser } from "../../state/sessionStore";
import { changeWork, useWork } from "../../state/workStore";
import { isClean } from "../../utils/review";
import { Banner } from "../Banner";
import { TASKS } from "./listing";

const TASK_LOOKS = {
  refused: { tone: "danger" },
  failed: { tone: "danger" },
  redo: { tone: "warning", icon: "refresh-outline" },
  review: { tone: "info", icon: "eye-outline" },
};

/** What waits for this user's hand. One bundle is opened; several are listed by `onShowTask(task)`. */
export function TaskBanners({ bundles, unsent, onOpen, onShowTask }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { captures, discarded } = useWork();
  const retakenBy = ({ retakeId }) => bundles.find(({ id }) => id === retakeId);

  const arrivals = discarded.flatMap(({ measurementId, photoId }) =>
    bundles.filter((bundle) => bundle.id === measurementId && bundle.photoId === photoId),
  );

  function showArrival(bundle) {
    changeWork({ discarded: discarded.filter(({ photoId }) => photoId !== bundle.photoId) });
    onOpen(bundle);
  }

  const tasks = useMemo(
    () => Object.entries(TASKS).map(([task, isDue]) => [task, bundles.filter((bundle) => isDue(bundle, user))]),
    [bundles, user],
  );

  function noteOn(task, due) {
    const count = task === "review" ? due.filter((bundle) => !isClean(bundle)).length : 0;
    return count > 0 ? t("review.needALook", { count }) : null;
  }

  return (
    <>
      {tasks
        .filter(([, due]) => due.length > 0)
        .map(([task, due]) => (
          <Banner
            key={task}
            {...TASK_LOOKS[task]}
            title={t(`home.tasks.${task}`, { count: due.length })}
            text={noteOn(task, due)}
            actionLabel={t(task === "review" ? "review.start" : "home.show")}
            onAction={() => (due.length > 1 || task === "review" ? onShowTask(task) : onOpen(due[0]))}
          />
        ))}
      {unsent
        .filter(({ fate }) => !["due", "waiting"].includes(fate))
        .map(({ id, fate, bundleCode, status }) => (
          <Banner
            key={id}
            tone="warning"
            icon="create-outline"
            title={bundleCode ? t("unsent.titleOf", { code: bundleCode }) : t("unsent.title")}
            text={t(`unsent.fates.${fate}`, { status: status && t(`trade.statuses.${status}`) })}
            actionLabel={t("home.show")}
            onAction={() => navigation.navigate("Results", { id })}
          />
        ))}
      {arrivals.map((bundle) => (
        <Banner
          key={bundle.id}
          tone="warning"
          title={t("detail.title", { code: bundle.bundleCode })}
          text={t("home.arrivedAnyway")}
          actionLabel={t("home.show")}
          onAction={() => showArrival(bundle)}
        />
      ))}
      {captures
        .filter((capture) => !capture.retakeId || retakenBy(capture))
        .map((capture) => (
          <Banner
            key={capture.id}
            icon="camera-outline"
            title={retakenBy(capture)?.bundleCode}
            text={t("home.unusedPhoto")}
            actionLabel={t("home.continue")}
            onAction={() => navigation.navigate("Camera", { retakeId: capture.retakeId, basis: capture.basis })}
          />
        ))}
    </>
  );
}
