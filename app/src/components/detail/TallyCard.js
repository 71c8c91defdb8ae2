import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { boardsInCell, tallyOf } from "../../../../core/tally.js";
import { ruleNotes } from "../../../../core/tally-text.js";
import { colors, radius } from "../../theme";
import { Card } from "../Card";
import { isSameCell, TallyGrid } from "../TallyGrid";
import { Text } from "../Text";
import { OutlinedPhoto } from "./OutlinedPhoto";

/** The grid and its rule. The photo at the top has scrolled away by here, so a tapped cell gets one of its own. */
export function TallyCard({ measurement }) {
  const { t, i18n } = useTranslation();
  const [picked, setPicked] = useState(null);
  const tally = useMemo(() => tallyOf(measurement.boards, measurement), [measurement]);
  const photo = picked && (
    <View style={styles.photo}>
      <OutlinedPhoto measurement={measurement} lit={boardsInCell(measurement.boards, measurement, picked)} />
    </View>
  );
  return (
    <Card title={t("trade.terms.tallyByWidth")}>
      <TallyGrid
        tally={tally}
        form={measurement}
        picked={picked}
        onPick={(cell) => setPicked(isSameCell(cell, picked) ? null : cell)}
        underPicked={photo}
      />
      <Text variant="caption">{ruleNotes(tally.grid, measurement, i18n.language).join(" ")}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 220, overflow: "hidden", borderRadius: radius.control, backgroundColor: colors.black },
});
