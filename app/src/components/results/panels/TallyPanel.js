import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { hasStacksToChoose } from "../../../editing/commands";
import { colors, space, TOUCH } from "../../../theme";
import { Banner } from "../../Banner";
import { Button } from "../../Button";
import { IconButton } from "../../IconButton";
import { Text } from "../../Text";
import { Touchable } from "../../Touchable";
import { useResults } from "../ResultsContext";
import { Question } from "./Question";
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
      label={t(saving.waits ? "unsent.submission.submit" : `common.${saving.kind}`)}
      busy={saving.busy}
      disabled={!saving.isPossible}
      onPress={saving.finish}
      style={styles.main}
    />
  );
}

function Actions() {
  const { t } = useTranslation();
  const { measurement, tally, editor, saving, isEditable, commands } = useResults();
  // Submitting ends the right to edit a moment before the screen is left.
  if (!editor.mayEdit && !saving.busy) {
    const status = t(`trade.statuses.${measurement.status}`);
    return <Banner icon="lock-closed-outline" text={t("results.readOnly", { status })} />;
  }
  const tool = { grows: false, disabled: !isEditable };
  return (
    <ToolRow>
      <Tool icon="lasso" label={t("results.tools.cluster")} onPress={() => commands.start("cluster")} {...tool} />
      <Tool icon="add" label={t("results.tools.add")} onPress={() => commands.start("add")} {...tool} />
      {hasStacksToChoose(tally) && (
        <Tool
          icon="layers-outline"
          label={t("results.tools.stacks")}
          onPress={() => commands.start("stacks")}
          {...tool}
        />
      )}
      <MainButton />
    </ToolRow>
  );
}

/** What to know before submitting, and the ways on. A question stands in the place of Submit until it is answered. */
export function TallyControls() {
  const { question } = useResults();
  return (
    <ScrollView style={styles.scrolling} contentContainerStyle={styles.controls}>
      <StateBanner />
      {question ? <Question key={question} /> : <Actions />}
    </ScrollView>
  );
}

/** The totals at the top of the panel at rest. Each unfolds a list: of the boards' widths, or the tally's grid. */
export function TallyHeader() {
  const { t } = useTranslation();
  const { tally, format, commands, listed, setListed } = useResults();

  function show(list) {
    setListed(list);
    commands.close();
  }

  return (
    <View style={styles.header}>
      <View role="tablist" style={styles.tabs}>
        <TotalTab
          figure={t("common.pieces", { count: tally.boardCount })}
          caption={t("results.widths")}
          selected={listed === "boards"}
          onPress={() => show("boards")}
          testID="board-count"
        />
        <TotalTab
          figure={format.amount(tally)}
          caption={tally.tally.rule === "measured" ? t("results.byWidth") : t(`rule.short.${tally.tally.rule}`)}
          selected={listed === "widths"}
          onPress={() => show("widths")}
          testID="volume"
        />
      </View>
      <IconButton
        icon={listed ? "chevron-down" : "chevron-up"}
        label={t(listed ? "results.shorterList" : "results.longerList")}
        onPress={() => show(listed ? null : "boards")}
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
  main: { flex: 1, paddingHorizontal: space.xs },
  scrolling: { flexGrow: 0 },
  controls: { gap: 6 },
});
