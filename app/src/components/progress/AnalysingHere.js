import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { cancelAnalysis, STEPS } from "../../analysis/analyseQueue";
import { colors, radius, space } from "../../theme";
import { Button } from "../Button";
import { StageHeading } from "./StageHeading";

/** The phone's own analysis of a queue item, at one of its STEPS. */
export function AnalysingHere({ item, step }) {
  const { t } = useTranslation();
  const reached = STEPS.indexOf(step) + 1;
  return (
    <>
      <StageHeading title={t("progress.here.measuring")} text={t(`progress.here.steps.${step}`)} />
      <View
        role="progressbar"
        aria-label={t("progress.here.measuring")}
        aria-valuemin={0}
        aria-valuemax={STEPS.length}
        aria-valuenow={reached}
        style={styles.steps}
      >
        {STEPS.map((name, position) => (
          <View key={name} style={[styles.step, position < reached && styles.reached]} />
        ))}
      </View>
      {/* At the left, because Submit appears at the right without warning, and must not catch this tap. */}
      <Button kind="secondary" label={t("common.cancel")} onPress={() => cancelAnalysis(item)} style={styles.cancel} />
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: space.xs },
  step: { flex: 1, height: space.sm, borderRadius: radius.round, backgroundColor: colors.line },
  reached: { backgroundColor: colors.action },
  cancel: { alignSelf: "flex-start" },
});
