import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { OFF_NOMINAL } from "../../../../../core/nominal.js";
import { confirmationOf, doubtsOf, fixOf, nominalChoiceOf, stillOpen, usualWidthOf } from "../../../editing/doubts";
import { usePhotoUri } from "../../../hooks/usePhotoUri";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { space } from "../../../theme";
import { Button } from "../../Button";
import { SheetModal } from "../../SheetModal";
import { useResults } from "../ResultsContext";
import { DoubtCard } from "./DoubtCard";

/** "Check these". The cards keep their places as they are settled, so that none slides under the next tap. */
export function CheckModal({ onClose }) {
  const { t } = useTranslation();
  const { measurement, tally, editor, format, commands } = useResults();
  const { photoWidth, photoHeight } = measurement;
  const uri = usePhotoUri(measurement, "preview");
  const photo = useMemo(() => ({ uri, width: photoWidth, height: photoHeight }), [uri, photoWidth, photoHeight]);
  const [doubts] = useState(() => doubtsOf(tally));
  const [usualWidthMm] = useState(() => usualWidthOf(tally));
  // [{doubt, verdict: "fixed" | "right"}], in the order of the edits.
  const [settled, setSettled] = useState([]);
  const open = stillOpen(tally, doubts);

  const settle = useStableCallback((doubt, verdict, joint) => {
    const edit = verdict === "fixed" ? fixOf(tally, doubt, joint) : confirmationOf([doubt]);
    if (!edit) return inspect(doubt);
    commands.apply(edit);
    return setSettled([...settled, { doubt, verdict }]);
  });

  const undo = useStableCallback(() => {
    editor.undo();
    setSettled(settled.slice(0, -1));
  });

  function inspect(doubt) {
    commands.pickBoard(doubt.boards[0].id);
    onClose();
  }
  const onInspect = useStableCallback(inspect);

  function finish() {
    commands.apply(open.length > 0 ? confirmationOf(open) : undefined, { key: "allChecked" });
    onClose();
  }

  function renderCard({ item: doubt }) {
    const verdict = open.includes(doubt) ? null : (settled.find((one) => one.doubt === doubt)?.verdict ?? "right");
    return (
      <DoubtCard
        {...{ doubt, verdict, photo, format, onInspect }}
        {...(doubt.reason === OFF_NOMINAL ? nominalChoiceOf(tally, doubt) : { fixWidthMm: usualWidthMm })}
        onSettle={settle}
        onUndo={settled.at(-1)?.doubt === doubt ? undo : undefined}
      />
    );
  }

  const label = t(open.length > 0 ? "results.check.restRight" : "common.done");
  return (
    <SheetModal
      visible
      scroll={false}
      title={t("results.check.title")}
      onClose={onClose}
      footer={<Button size="large" kind="success" icon="checkmark-done" label={label} onPress={finish} />}
    >
      <FlatList
        data={doubts}
        renderItem={renderCard}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={styles.cards}
      />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
});
