import { useTranslation } from "react-i18next";
import { useResults } from "../ResultsContext";
import { LengthChoices } from "./LengthChoices";
import { PanelHeader } from "./PanelHeader";
import { Tool, ToolRow } from "../../Tool";

export function ClusterHeader() {
  const { t } = useTranslation();
  const count = useResults().selection.length;
  return <PanelHeader title={count > 0 ? t("results.cluster.circled", { count }) : t("results.cluster.title")} />;
}

/** The circled boards take one length, or are merged or deleted. */
export function ClusterControls() {
  const { t } = useTranslation();
  const { selection, commands } = useResults();
  const count = selection.length;
  return (
    <>
      <LengthChoices />
      <ToolRow>
        <Tool
          icon="lasso"
          kind="active"
          label={t("results.tools.cluster")}
          selected
          grows={false}
          onPress={commands.close}
        />
        <Tool icon="refresh" label={t("results.tools.clear")} disabled={count === 0} onPress={commands.startCluster} />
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
