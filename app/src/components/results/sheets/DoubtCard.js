import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OFF_NOMINAL } from "../../../../../core/nominal.js";
import { colors, radius, space, TOUCH } from "../../../theme";
import { Button } from "../../Button";
import { IconButton } from "../../IconButton";
import { Pill } from "../../Pill";
import { Text } from "../../Text";
import { Crop } from "./Crop";

/**
 * One doubt: its crop, its reason, and the two verdicts. `verdict` is null while it is open. A doubt of a width is mended
 * with `fixWidthMm`, and a board that is no nominal width counts as `countedMm` until then.
 */
export const DoubtCard = memo(function DoubtCard({ doubt, verdict, photo, format, fixWidthMm, countedMm, ...on }) {
  const { t } = useTranslation();
  const { onSettle, onInspect, onUndo } = on;
  const { reason, boards, polygon } = doubt;
  const name = boards.map((board) => `${board.index} · ${format.width(board.widthMm)}`).join("  +  ");
  // A doubted width can be mended in one tap only where the other boards say what it should be.
  const needsEditor =
    reason === OFF_NOMINAL ? fixWidthMm === null : reason === "width" && [null, boards[0].widthMm].includes(fixWidthMm);
  const fixLabel = needsEditor
    ? t("results.check.adjust")
    : t(`results.check.fixes.${reason}`, { width: fixWidthMm && format.width(fixWidthMm) });
  const splitAt = reason === "maybe_two" && !verdict ? (joint) => onSettle(doubt, "fixed", joint) : undefined;

  return (
    <View style={styles.card} testID="doubt">
      <View style={verdict && styles.settled}>
        <Crop {...{ photo, polygon }} caption={name} onTap={splitAt} />
      </View>
      {boards.length > 0 && !verdict && (
        <IconButton
          icon="search"
          kind="onDark"
          label={t("results.check.inspect")}
          onPress={() => onInspect(doubt)}
          style={styles.inspect}
        />
      )}
      <View style={styles.row}>
        <Text variant="label" style={styles.reason}>
          {t(`results.check.reasons.${reason}`)}
        </Text>
        {verdict ? (
          <>
            <Pill tone="success" icon="checkmark" label={t(`results.check.verdicts.${verdict}`)} />
            {onUndo && <IconButton icon="arrow-undo" kind="fill" label={t("results.undo")} onPress={onUndo} />}
          </>
        ) : (
          <>
            <Button
              kind="secondary"
              label={fixLabel}
              onPress={() => (needsEditor ? onInspect(doubt) : onSettle(doubt, "fixed"))}
              style={styles.verdict}
            />
            <Button
              kind="secondary"
              label={t(`results.check.rights.${reason}`, { width: countedMm && format.width(countedMm) })}
              onPress={() => onSettle(doubt, "right")}
              style={styles.verdict}
            />
          </>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.control, overflow: "hidden", backgroundColor: colors.surface },
  settled: { opacity: 0.45 },
  inspect: { position: "absolute", top: 2, right: 2 },
  row: { minHeight: TOUCH + 12, flexDirection: "row", alignItems: "center", gap: 6, padding: 6, paddingLeft: 10 },
  reason: { flex: 1 },
  verdict: { minWidth: 64, maxWidth: "32%", paddingHorizontal: space.sm },
});
