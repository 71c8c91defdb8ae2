import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, smallPrint, space, tones, TOUCH } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useResults } from "./ResultsContext";

const SCALE_WARNINGS = ["no_reference", "markers_disagree", "thickness_mismatch", "one_marker"];

const Badge = memo(function Badge({ isTrusted, measuredThicknessMm, thicknessMm, referenceType, format, openSheet }) {
  const { t } = useTranslation();
  const { fill, ink } = isTrusted ? tones.success : tones.warning;
  const headline =
    measuredThicknessMm === null
      ? t(referenceType === "none" ? "results.scale.noMarkers" : "results.scale.markers")
      : t("results.scale.measured", { thickness: format.thickness(measuredThicknessMm) });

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
          {t("results.scale.entered", { thickness: format.thickness(thicknessMm) })}
        </Text>
      </View>
    </Touchable>
  );
});

/** The measured thickness beside the entered one: the quickest check of the scale. Green while nothing speaks against it. */
export function ScaleBadge() {
  const { tally, format, openSheet } = useResults();
  const { measuredThicknessMm, referenceType, warnings, form, boardCount } = tally;
  if (boardCount === 0) return null;
  const isTrusted = !warnings.some((code) => SCALE_WARNINGS.includes(code));
  return (
    <Badge {...{ isTrusted, measuredThicknessMm, referenceType, format, openSheet }} thicknessMm={form.thicknessMm} />
  );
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
