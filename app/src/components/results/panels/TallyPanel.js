import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space, TOUCH } from "../../../theme";
import { Banner } from "../../Banner";
import { Button } from "../../Button";
import { IconButton } from "../../IconButton";
import { Text } from "../../Text";
import { Touchable } from "../../Touchable";
import { useResults } from "../ResultsContext";
import { StateBanner } from "./StateBanner";
import { Tool, ToolRow } from "../../Tool";

/** A total that is also the tab of the list behind it. */
function TotalTab({ figure, caption, selected, onPress, testID }) {
  return (
    <Touchable role="tab" selected={selected} onPress={onPress} style={[styles.tab, selected && styles.selectedTab]}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit testID={testID}>
        {figure}
      </Text>
      <Text variant="label" color={selected ? colors.actionInk : colors.textMuted} numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

function MainButton() {
  const { t } = useTranslation();
  const { saving } = useResults();
  return (
    <Button
      label={t(`common.${saving.kind}`)}
      busy={saving.busy}
      disabled={!saving.isPossible}
      onPress={saving.finish}
      style={styles.main}
    />
  );
}

function Actions() {
  const { t } = useTranslation();
  const { measurement, editor, saving, isEditable, commands } = useResults();
  // Submitting ends the right to edit a moment before the screen is left.
  if (!editor.mayEdit && !saving.busy) {
    const status = t(`trade.statuses.${measurement.status}`);
    return <Banner icon="lock-closed-outline" text={t("results.readOnly", { status })} />;
  }
  const tool = { grows: false, disabled: !isEditable };
  return (
    <ToolRow>
      <Tool icon="lasso" label={t("results.tools.cluster")} onPress={commands.startCluster} {...tool} />
      <Tool icon="add" label={t("results.tools.add")} onPress={commands.startAdding} {...tool} />
      <MainButton />
    </ToolRow>
  );
}

/** What to know before submitting, and the ways on. */
export function TallyControls() {
  return (
    <>
      <StateBanner />
      <Actions />
    </>
  );
}

/** The totals at the top of the panel at rest, which choose between each board's width and the tally by width. */
export function TallyHeader() {
  const { t } = useTranslation();
  const { tally, format, commands, list } = useResults();
  const { showsTally, setShowsTally, isExpanded, toggleExpanded } = list;

  function showBoards() {
    setShowsTally(false);
    commands.close();
  }

  return (
    <View style={styles.header}>
      <View role="tablist" style={styles.tabs}>
        <TotalTab
          figure={t("common.pieces", { count: tally.boardCount })}
          caption={t("results.widths")}
          selected={!showsTally}
          onPress={showBoards}
          testID="board-count"
        />
        <TotalTab
          figure={format.amount(tally)}
          caption={t("results.byWidth")}
          selected={showsTally}
          onPress={() => setShowsTally(true)}
          testID="volume"
        />
      </View>
      <IconButton
        icon={isExpanded ? "chevron-down" : "chevron-up"}
        label={t(isExpanded ? "results.shorterList" : "results.longerList")}
        onPress={toggleExpanded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  tabs: { flex: 1, flexDirection: "row", gap: space.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
    borderBottomWidth: 3,
    borderColor: colors.line,
  },
  selectedTab: { borderColor: colors.actionInk },
  main: { flex: 1 },
});
