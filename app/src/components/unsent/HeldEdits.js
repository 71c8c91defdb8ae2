import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { can } from "../../../../core/rights.js";
import { appliedAgain, editsThatFit, isHeld } from "../../editing/fate";
import { NO_HISTORY, unsentEdits } from "../../editing/history";
import { useFormat } from "../../hooks/useFormat";
import { useUnsentEdits } from "../../hooks/useUnsentEdits";
import { keepHistory } from "../../state/editsStore";
import { useUser } from "../../state/sessionStore";
import { colors, radius, space, tones } from "../../theme";
import { asUploaded } from "../../utils/queuedBundle";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ConfirmModal } from "../ConfirmModal";
import { Text } from "../Text";
import { editDescriber } from "./describeEdit";

const LIST_SHARE_OF_SCREEN = 0.22;

/** [{text, note}] for each unsent edit. `fitting` is null while they cannot be applied at all. */
function linesOf(history, measurement, fitting, t, format) {
  const describe = editDescriber(history, measurement, t, format);
  const { made, withdrawn } = unsentEdits(history);
  const goneIds = new Set(measurement?.boards?.filter((board) => board.deleted).map(({ id }) => id));
  function noteOn(edit) {
    if (!fitting) return null;
    if (!fitting.includes(edit)) return t("unsent.doesNotFit");
    return edit.ids?.some((id) => goneIds.has(id)) ? t("unsent.fitsInPart") : null;
  }
  return [
    ...made.map((edit) => ({ text: describe(edit), note: noteOn(edit) })),
    ...withdrawn.map((edit) => ({ text: t("unsent.undone", { edit: describe(edit) }), note: noteOn(edit) })),
  ];
}

/** Why the user's corrections of the bundle `id` did not go in, what they were, and the choice. Nothing if they did. */
export function HeldEdits({ id, measurement }) {
  const { t } = useTranslation();
  const user = useUser();
  const { height } = useWindowDimensions();
  const { history, fate } = useUnsentEdits(id, measurement);
  const format = useFormat((measurement ?? history.base)?.units);
  const [isAsking, setIsAsking] = useState(false);
  if (!isHeld(fate)) return null;

  const fitting =
    measurement?.survey && can("edit", user, asUploaded(measurement)) ? editsThatFit(history, measurement) : null;
  const lines = linesOf(history, measurement, fitting, t, format);
  const status = measurement && t(`trade.statuses.${measurement.status}`);

  function discard() {
    setIsAsking(false);
    keepHistory(user.id, id, NO_HISTORY);
  }

  return (
    <>
      <Banner tone="warning" title={t("unsent.title")} text={t(`unsent.fates.${fate}`, { status })} />
      <ScrollView role="list" nestedScrollEnabled style={[styles.list, { maxHeight: LIST_SHARE_OF_SCREEN * height }]}>
        {lines.map(({ text, note }, position) => (
          <View key={position} role="listitem" style={styles.line}>
            <Text selectable>{text}</Text>
            {note && (
              <Text variant="label" color={tones.warning.ink}>
                {note}
              </Text>
            )}
          </View>
        ))}
      </ScrollView>
      {fitting?.length > 0 && (
        <Button
          label={t(fitting.length < lines.length ? "unsent.applyRest" : "unsent.apply")}
          onPress={() => keepHistory(user.id, id, appliedAgain(history, measurement))}
        />
      )}
      <Button kind="secondary" label={t("unsent.discard")} onPress={() => setIsAsking(true)} />
      <ConfirmModal
        visible={isAsking}
        danger
        title={t("unsent.discardQuestion")}
        confirmLabel={t("unsent.discard")}
        onConfirm={discard}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderRadius: radius.control, backgroundColor: colors.surface },
  line: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
