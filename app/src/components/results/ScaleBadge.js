import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MARKER_SIDE_MM } from "../../../../core/limits.js";
import { markerSideText } from "../../../../core/units.js";
import { radius, smallPrint, space, tones, TOUCH } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useResults } from "./ResultsContext";

const SCALE_WARNINGS = ["no_reference", "markers_disagree", "thickness_mismatch", "one_marker"];
const SCALE_QUESTIONS = ["scale", "thickness"];

const Badge = memo(function Badge({ isTrusted, headline, caption, openSheet }) {
  const { t } = useTranslation();
  const { fill, ink } = isTrusted ? tones.success : tones.warning;
  return (
    <Touchable
      accessibilityHint={t("results.scale.title")}
      onPress={() => openSheet("scale")}
      style={[styles.badge, { backgroundColor: fill }]}
      testID="scale"
    >
      <Icon name={isTrusted ? "checkmark-circle" : "warning"} size={18} color={ink} />
      <View style={styles.words}>
        <Text variant="label" color={ink} style={smallPrint}>
          {headline}
        </Text>
        <Text variant="caption" color={ink} style={smallPrint}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
});

/**
 * The measured thickness beside the entered one: the quickest check of the scale. It is green while nothing speaks
 * against it, and names markers of an unusual size, and those that were switched off.
 */
export function ScaleBadge() {
  const { t } = useTranslation();
  const { measurement, tally, question, format, openSheet } = useResults();
  const { measuredThicknessMm, referenceType, warnings, questions, form, boardCount } = tally;
  if (boardCount === 0) return null;

  const isTrusted =
    !warnings.some((code) => SCALE_WARNINGS.includes(code)) &&
    ![question, ...questions].some((code) => SCALE_QUESTIONS.includes(code));
  const withoutMarkers = measurement.survey.markerFit ? "markersOff" : "noMarkers";
  const headline =
    measuredThicknessMm === null
      ? t(`results.scale.${referenceType === "none" ? withoutMarkers : "markers"}`)
      : t("results.scale.measured", { thickness: format.thickness(measuredThicknessMm) });
  const lines = [t("results.scale.entered", { thickness: format.bundleThickness(form) })];
  if (tally.choices.tape) lines.push(t("results.scale.taped"));
  else if (referenceType !== "none" && form.markerSideMm !== MARKER_SIDE_MM) {
    lines.push(t("results.scale.markersOf", { side: markerSideText(form.markerSideMm, "metric", format.language) }));
  }
  return <Badge {...{ isTrusted, headline, openSheet }} caption={lines.join(" · ")} />;
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: 10,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  words: { flexShrink: 1 },
});
