import { useTranslation } from "react-i18next";
import { useResults } from "../ResultsContext";
import { Instruction } from "./Instruction";
import { LengthChoices } from "./LengthChoices";
import { PanelHeader } from "./PanelHeader";
import { Tool, ToolRow } from "../../Tool";

export function ClusterHeader() {
  const { t } = useTranslation();
  const count = useResults().selection.length;
  return <PanelHeader title={count > 0 ? t("results.cluster.circled", { count }) : t("results.cluster.title")} />;
}

/** The circled boards take one length or width, or are merged or deleted. */
export function ClusterControls() {
  const { t } = useTranslation();
  const { selection, commands, openSheet } = useResults();
  const count = selection.length;
  return (
    <>
      {count > 0 ? <LengthChoices /> : <Instruction text={t("results.hints.cluster")} />}
      <ToolRow>
        <Tool
          icon="refresh"
          label={t("results.tools.clear")}
          disabled={count === 0}
          onPress={() => commands.start("cluster")}
        />
        <Tool
          icon="swap-horizontal"
          label={t("trade.terms.width")}
          disabled={count === 0}
          onPress={() => openSheet("width")}
        />
        <Tool
          icon="link-outline"
          label={t("results.tools.merge")}
          disabled={count < 2}
          onPress={commands.mergeCluster}
        />
        <Tool
          icon="trash-outline"
          kind="danger"
          label={t("common.delete")}
          disabled={count === 0}
          onPress={commands.remove}
        />
      </ToolRow>
    </>
  );
}
