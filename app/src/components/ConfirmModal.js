import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "../device/Dialog";
import { colors, radius, shadow, space } from "../theme";
import { Button } from "./Button";
import { TapShield } from "./TapShield";
import { Text } from "./Text";

/** Asks before a step that cannot be taken back. */
export function ConfirmModal({ visible, title, text, confirmLabel, cancelLabel, danger, busy, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog visible={visible} label={title} onClose={onCancel}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centred}>
        <View style={styles.dialog}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {text ? <Text color={colors.textSecondary}>{text}</Text> : null}
          <View style={styles.buttons}>
            <Button label={confirmLabel} kind={danger ? "danger" : "primary"} busy={busy} onPress={onConfirm} />
            <Button label={cancelLabel ?? t("common.cancel")} kind="secondary" onPress={onCancel} />
          </View>
        </View>
      </ScrollView>
      <TapShield />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  centred: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
  dialog: {
    ...shadow,
    width: "100%",
    maxWidth: 400,
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  buttons: { gap: space.sm, marginTop: space.md },
});
