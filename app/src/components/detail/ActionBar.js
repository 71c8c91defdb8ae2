import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUser } from "../../state/sessionStore";
import { space } from "../../theme";
import { Button } from "../Button";
import { Card } from "../Card";
import { ConfirmModal } from "../ConfirmModal";
import { ErrorBanner } from "../ErrorBanner";
import { Footer } from "../Footer";
import { IconButton } from "../IconButton";
import { ListRow } from "../ListRow";
import { NextBundleButton } from "../NextBundleButton";
import { OfflineBanner } from "../OfflineBanner";
import { SheetModal } from "../SheetModal";
import { detailActions } from "./detailActions";
import { RedoModal } from "./RedoModal";
import { useBundleActions } from "./useBundleActions";

const BUTTON_HEIGHT = 60;

const ICONS = {
  edit: "create-outline",
  submit: "checkmark-circle-outline",
  retake: "camera-outline",
  requestRedo: "refresh-outline",
  lock: "lock-closed-outline",
  unlock: "lock-open-outline",
  restore: "arrow-undo-outline",
  archive: "archive-outline",
  delete: "trash-outline",
};

/** The foot of Detail: the bundle's next steps as buttons, and its other actions in a sheet. */
export function ActionBar({ measurement, hasUnsentEdits, reload }) {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const closeSheet = () => setSheetOpen(false);
  const actions = useBundleActions(measurement, closeSheet);
  const { question, error, isReviewing } = actions;
  const { main, more, nextBundle } = detailActions(useUser(), measurement, { hasUnsentEdits, isReviewing });
  if (main.length + more.length === 0 && !nextBundle && !error) return null;

  const lookOf = (action) => (action === main.at(-1) ? { icon: ICONS[action] } : { kind: "secondary" });
  const tapProps = (action) => ({ disabled: !actions.isEnabled(action), onPress: () => actions.start(action) });
  const errorBanner = <ErrorBanner error={error} onReload={() => reload().then(actions.clearError)} />;

  const questions = (
    <>
      {question === "requestRedo" && (
        <RedoModal
          measurerName={measurement.createdByName}
          busy={actions.busy}
          onSend={actions.confirm}
          onClose={actions.dismiss}
        >
          {errorBanner}
        </RedoModal>
      )}
      <ConfirmModal
        visible={question === "delete"}
        title={t("detail.deleteTitle", { code: measurement.bundleCode })}
        text={t("detail.deleteText")}
        confirmLabel={t("common.delete")}
        danger
        onConfirm={actions.confirm}
        onCancel={actions.dismiss}
      />
    </>
  );

  return (
    <Footer>
      {!question && errorBanner}
      <View style={styles.row}>
        {main.map((action) => (
          <Button
            key={action}
            label={t(isReviewing && action === "lock" ? "review.lockAndNext" : `detail.actions.${action}`)}
            {...lookOf(action)}
            {...tapProps(action)}
            style={styles.button}
          />
        ))}
        {nextBundle && <NextBundleButton style={styles.button} />}
        {more.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            kind="fill"
            size={BUTTON_HEIGHT}
            label={t("detail.more")}
            onPress={() => setSheetOpen(true)}
          />
        )}
      </View>
      <SheetModal visible={sheetOpen} title={t("detail.more")} onClose={closeSheet}>
        <OfflineBanner />
        <Card style={styles.list}>
          {more.map((action) => (
            <ListRow
              key={action}
              icon={ICONS[action]}
              tone={action === "delete" ? "danger" : "info"}
              title={t(`detail.actions.${action}`)}
              right={null}
              {...tapProps(action)}
            />
          ))}
        </Card>
        {/* iOS shows a modal over another only when it is that one's child. */}
        {sheetOpen && questions}
      </SheetModal>
      {!sheetOpen && questions}
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, minHeight: BUTTON_HEIGHT, paddingHorizontal: space.md },
  list: { gap: 0, paddingVertical: space.sm },
});
