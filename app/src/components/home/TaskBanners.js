import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { can } from "../../../../core/rights.js";
import { useUser } from "../../state/sessionStore";
import { changeWork, useWork } from "../../state/workStore";
import { Banner } from "../Banner";

/** What waits for this user's hand. One bundle is opened; several are listed by `onShowStatus(status)`. */
export function TaskBanners({ bundles, unsent, onOpen, onShowStatus }) {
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

  const tasks = [
    { key: "refused", tone: "danger", bundles: bundles.filter((bundle) => bundle.upload?.refusal) },
    {
      key: "failed",
      tone: "danger",
      bundles: bundles.filter((bundle) => bundle.status === "failed" && bundle.createdBy === user.id),
    },
    {
      key: "redo",
      tone: "warning",
      icon: "refresh-outline",
      bundles: bundles.filter((bundle) => bundle.status === "redo_requested" && can("reopen", user, bundle)),
    },
  ];
  const show = ([first, second]) => (second ? onShowStatus(first.status) : onOpen(first));

  return (
    <>
      {tasks
        .filter((task) => task.bundles.length > 0)
        .map(({ key, bundles: due, ...look }) => (
          <Banner
            key={key}
            {...look}
            title={t(`home.tasks.${key}`, { count: due.length })}
            actionLabel={t("home.show")}
            onAction={() => show(due)}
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
