import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { can } from "../../../../core/rights.js";
import { useWaitingEditIds } from "../../state/editsStore";
import { useUser } from "../../state/sessionStore";
import { useWork } from "../../state/workStore";
import { Banner } from "../Banner";

/** What waits for this user's hand. One bundle is opened; several are listed by `onShowStatus(status)`. */
export function TaskBanners({ bundles, onOpen, onShowStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { captures } = useWork();
  const editedIds = useWaitingEditIds(user.id);
  const unsent = bundles.find((bundle) => editedIds.includes(bundle.id) && can("edit", user, bundle));
  const retakenBy = ({ retakeId }) => bundles.find(({ id }) => id === retakeId);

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
      {unsent && (
        <Banner
          icon="create-outline"
          title={unsent.bundleCode}
          text={t("detail.unsavedEdits")}
          actionLabel={t("home.show")}
          onAction={() => navigation.navigate("Results", { id: unsent.id })}
        />
      )}
      {captures
        .filter((capture) => !capture.retakeId || retakenBy(capture))
        .map((capture) => (
          <Banner
            key={capture.id}
            icon="camera-outline"
            title={retakenBy(capture)?.bundleCode}
            text={t("home.unusedPhoto")}
            actionLabel={t("home.continue")}
            onAction={() => navigation.navigate("Camera", { retakeId: capture.retakeId })}
          />
        ))}
    </>
  );
}
