import { memo } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../IconButton";
import { useResults } from "../ResultsContext";
import { LengthChoices } from "./LengthChoices";
import { PanelHeader } from "./PanelHeader";
import { Tool, ToolRow } from "../../Tool";

const StepButtons = memo(function StepButtons({ commands }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        repeatable
        icon="chevron-back"
        kind="fill"
        label={t("results.previous")}
        onPress={() => commands.step(-1)}
      />
      <IconButton
        repeatable
        icon="chevron-forward"
        kind="fill"
        label={t("results.next")}
        onPress={() => commands.step(1)}
      />
    </>
  );
});

const BoardTools = memo(function BoardTools({ commands, openSheet }) {
  const { t } = useTranslation();
  return (
    <ToolRow>
      <Tool icon="swap-horizontal" label={t("trade.terms.width")} onPress={() => openSheet("width")} />
      <Tool icon="cut-outline" label={t("results.tools.split")} onPress={commands.startSplit} />
      <Tool icon="link-outline" label={t("results.tools.merge")} onPress={commands.startMerge} />
      <Tool icon="trash-outline" kind="danger" label={t("common.delete")} onPress={commands.remove} />
    </ToolRow>
  );
});

export function BoardHeader() {
  const { t } = useTranslation();
  const { selection, commands } = useResults();
  return (
    <PanelHeader title={t("results.board", { number: selection[0].index })}>
      <StepButtons commands={commands} />
    </PanelHeader>
  );
}

/** One board's length, and the tools that mend its outline. */
export function BoardControls() {
  const { isEditable, commands, openSheet } = useResults();
  if (!isEditable) return null;
  return (
    <>
      <LengthChoices />
      <BoardTools commands={commands} openSheet={openSheet} />
    </>
  );
}
