import { useTranslation } from "react-i18next";
import { Image, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { STEPS, useAnalyserStore } from "../../analysis/analyseQueue";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { hasResults } from "../../navigation/shortcuts";
import { useOnline } from "../../state/connectionStore";
import { colors, column, radius, space } from "../../theme";
import { BackButton } from "../BackButton";
import { FocusedStatusBar } from "../FocusedStatusBar";
import { Glass } from "../Glass";
import { NextBundleButton } from "../NextBundleButton";
import { RedoNote } from "../RedoNote";
import { Text } from "../Text";
import { HeldEdits } from "../unsent/HeldEdits";
import { AnalysedHere } from "./AnalysedHere";
import { Analysing } from "./Analysing";
import { AnalysingHere } from "./AnalysingHere";
import { Failed } from "./Failed";
import { NotLoaded } from "./NotLoaded";
import { Parked } from "./Parked";
import { Queued } from "./Queued";

/** Whether there are no boards to show yet, so that AwaitingResults takes the screen. */
export const isAwaitingResults = (measurement) =>
  !measurement?.boards || !hasResults(measurement) || Boolean(measurement.upload?.refusal);

function Stage({ measurement, step, error, reload }) {
  if (measurement?.upload?.refusal) return <Parked measurement={measurement} />;
  if (measurement?.upload?.analysed) return <AnalysedHere measurement={measurement} />;
  if (step) return <AnalysingHere item={measurement.upload} step={step} />;
  if (measurement?.upload) return <Queued measurement={measurement} />;
  if (measurement?.status === "analysing") return <Analysing measurement={measurement} />;
  if (measurement?.status === "failed") return <Failed measurement={measurement} />;
  return <NotLoaded measurement={measurement} error={error} reload={reload} />;
}

/** A bundle on its way from the shutter to its boards. Takes what useMeasurement gives. */
export function AwaitingResults({ id, measurement, error, reload }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const uri = usePhotoUri(measurement, "preview");
  const { localId, refusal, analysed } = measurement?.upload ?? {};
  const step = useAnalyserStore(({ running, asked }) =>
    running && running.localId === localId ? running.step : asked.includes(localId) && STEPS[0],
  );
  const isSending = (useOnline() || Boolean(step)) && refusal === null && !analysed;
  const isUnderWay = isSending || measurement?.status === "analysing";
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <FocusedStatusBar onDark />
      <View style={styles.bar}>
        <BackButton kind="onDark" />
        <Text variant="heading" role="heading" color={colors.onDark} numberOfLines={1} style={styles.fill}>
          {measurement ? `${measurement.bundleCode} · ${measurement.species}` : t("common.appName")}
        </Text>
      </View>
      <View style={styles.fill}>
        {uri && <Image source={{ uri }} resizeMode="contain" resizeMethod="resize" style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.dock}>
        {/* Above the panel, because Submit appears at its foot without warning, and must not catch this tap. */}
        {isUnderWay && <NextBundleButton kind="onDark" style={styles.next} />}
        <Glass style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <Stage measurement={measurement} step={step} error={error} reload={reload} />
            {measurement && <RedoNote measurement={measurement} />}
            {(measurement || error) && <HeldEdits id={id} measurement={measurement} />}
          </ScrollView>
        </Glass>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  bar: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.lg, paddingVertical: space.sm },
  fill: { flex: 1 },
  dock: { ...column, flexShrink: 1, gap: space.sm, padding: space.sm },
  next: { alignSelf: "center", paddingHorizontal: space.xl, borderRadius: radius.round },
  panel: { flexShrink: 1, borderRadius: radius.sheet },
  content: { gap: space.md, padding: space.lg },
});
