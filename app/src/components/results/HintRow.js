import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { choosesStacks, hasStacksToChoose } from "../../editing/commands";
import { colors, radius, space, tones, TOUCH } from "../../theme";
import { haptics } from "../../utils/haptics";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useResults } from "./ResultsContext";

// The others explain themselves in their panel, where the words cover no board.
const HINTED_MODES = ["browse", "add", "split", "merge"];

const Hint = memo(function Hint({ text }) {
  return (
    <View style={styles.hint} role="status" aria-live="polite">
      <Text variant="label" color={colors.onDark}>
        {text}
      </Text>
    </View>
  );
});

function CheckThese({ count, onPress }) {
  const { t } = useTranslation();
  const label = t("results.check.start", { count });
  return (
    <Touchable label={label} onPress={onPress} style={styles.check}>
      <Icon name="help-circle" color={tones.warning.ink} />
      <Text variant="strong" color={tones.warning.ink} numberOfLines={2} style={styles.shrinking}>
        {label}
      </Text>
    </Touchable>
  );
}

function Guidance() {
  const { t } = useTranslation();
  const results = useResults();
  const { tally, mode, selection, question, isEditable, notice, format, openSheet } = results;
  if (notice) {
    const length = notice.lengthMm && format.length(notice.lengthMm);
    const width = notice.widthMm && format.width(notice.widthMm);
    return <Hint text={t(`results.notices.${notice.key}`, { count: notice.count, length, width })} />;
  }
  if (mode.name === "board") {
    return <Hint text={`${format.width(selection[0].widthMm)} × ${format.length(selection[0].lengthMm)}`} />;
  }
  if (!isEditable) return null;
  if (choosesStacks(results)) return hasStacksToChoose(tally) ? <Hint text={t("results.hints.stacks")} /> : null;
  if (mode.name === "browse" && (question || tally.boardCount === 0)) return null;
  if (mode.name === "browse" && tally.doubtCount > 0) {
    return <CheckThese count={tally.doubtCount} onPress={() => openSheet("check")} />;
  }
  return HINTED_MODES.includes(mode.name) ? <Hint text={t(`results.hints.${mode.name}`)} /> : null;
}

function UndoButtons() {
  const { t } = useTranslation();
  const { editor, commands } = useResults();
  const { editCount, redoCount, isEditable } = editor;
  if (!isEditable || editCount + redoCount === 0) return null;
  const step = (move) => () => {
    haptics.select();
    commands.announce(null);
    move();
  };
  return (
    <>
      <Touchable
        repeatable
        label={t("results.undo")}
        disabled={editCount === 0}
        onPress={step(editor.undo)}
        style={styles.undo}
      >
        <Icon name="arrow-undo" color={colors.onDark} />
        <Text variant="strong" color={colors.onDark}>
          {editCount}
        </Text>
      </Touchable>
      {redoCount > 0 && (
        <IconButton repeatable icon="arrow-redo" kind="onDark" label={t("results.redo")} onPress={step(editor.redo)} />
      )}
    </>
  );
}

/** The line above the panel: what to do now or what just happened, and undo. */
export function HintRow() {
  return (
    <View style={styles.row}>
      <View style={styles.guidance}>
        <Guidance />
      </View>
      {/* Reversed, so that undo stays under the thumb when redo appears. */}
      <View style={styles.history}>
        <UndoButtons />
      </View>
    </View>
  );
}

const pill = { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: space.md };

const styles = StyleSheet.create({
  row: { height: TOUCH, flexDirection: "row", alignItems: "flex-end", gap: 6, pointerEvents: "box-none" },
  guidance: { flex: 1, alignItems: "flex-start", pointerEvents: "box-none" },
  history: { flexDirection: "row-reverse", gap: 6 },
  hint: {
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.smoke,
    pointerEvents: "none",
  },
  check: { ...pill, maxWidth: "100%", borderRadius: radius.round, backgroundColor: tones.warning.fill },
  undo: { ...pill, borderRadius: radius.round, backgroundColor: colors.smoke },
  shrinking: { flexShrink: 1 },
});
