import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { warningText } from "../../../../../core/warnings.js";
import { colors, space } from "../../../theme";
import { Button } from "../../Button";
import { IconBadge } from "../../IconBadge";
import { OfflineBanner } from "../../OfflineBanner";
import { Text } from "../../Text";
import { HeldEdits } from "../../unsent/HeldEdits";
import { useResults } from "../ResultsContext";

function Message({ icon, title, text }) {
  return (
    <View style={styles.message} role="alert">
      <IconBadge icon={icon} tone="warning" />
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {text ? <Text color={colors.textSecondary}>{text}</Text> : null}
      </View>
    </View>
  );
}

export function NoBoardsPanel() {
  const { t } = useTranslation();
  const { tally, isEditable, format, commands, retake } = useResults();
  return (
    <>
      <Message
        icon="scan-outline"
        title={warningText("no_boards", format.language)}
        text={isEditable && tally.leftOut.length > 0 && t("results.stacks.offered")}
      />
      {isEditable && tally.plane && tally.leftOut.length === 0 && (
        <Button kind="secondary" icon="add" label={t("results.add.byHand")} onPress={() => commands.start("add")} />
      )}
      <View style={styles.row}>
        {retake && <Button icon="camera-outline" label={t("common.retake")} onPress={retake} style={styles.button} />}
        {isEditable && <Button kind="secondary" label={t("common.submit")} disabled style={styles.button} />}
      </View>
    </>
  );
}

/** The server refused a save, because the bundle had changed meanwhile. */
export function ConflictPanel() {
  const { t } = useTranslation();
  const { editor, saving } = useResults();
  return (
    <>
      <Message icon="people-outline" title={t("errors.version_conflict")} text={editor.hasUnsent && t("unsent.kept")} />
      <OfflineBanner />
      <Button size="large" icon="refresh" label={t("common.reload")} onPress={saving.reload} />
    </>
  );
}

/** The server's version is on screen, and this phone's edits wait for the user's word. */
export function HeldPanel() {
  const { measurement } = useResults();
  return <HeldEdits id={measurement.id} measurement={measurement} />;
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.sm },
  words: { flex: 1, gap: space.xs },
  row: { flexDirection: "row", gap: 6 },
  button: { flexGrow: 1 },
});
