import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { thicknessDiffers } from "../../../../../core/questions.js";
import { markerSideText, plainThickness } from "../../../../../core/units.js";
import { hasStacksToChoose } from "../../../editing/commands";
import { colors, space, tones } from "../../../theme";
import { Button } from "../../Button";
import { Icon } from "../../Icon";
import { Text } from "../../Text";
import { useResults } from "../ResultsContext";

// Each gives {title?, text, answers: [[label, onPress]]}, with the likeliest answer last. `keep` confirms things as they are.
const ASKERS = {
  which_boards: ({ t, tally, retake, keep }) => ({
    text: t(hasStacksToChoose(tally) ? "results.ask.stacks" : "results.ask.outlines"),
    answers: [retake && [t("common.retake"), retake], [t("results.ask.thatIsIt"), keep]],
  }),

  scale({ t, tally, format, commands, openSheet, keep }) {
    const { markerSideMm, units } = tally.form;
    const side = markerSideText(markerSideMm, units, format.language);
    const others = [
      [t("results.tape.title"), () => commands.start("tape")],
      [t("results.ask.otherSide"), () => openSheet("markerSide")],
    ];
    const answers = [
      ...others,
      [t("results.ask.yesSide", { side: markerSideText(markerSideMm, "metric", format.language) }), keep],
    ];
    return tally.questions.includes("scale")
      ? { text: t("results.ask.disagree", { side }), answers: [...others, [t("results.ask.rightAsItIs"), keep]] }
      : { title: t("results.ask.side", { side }), text: t("results.ask.sideWhy"), answers };
  },

  thickness({ t, tally, format, commands, keep }) {
    const subject = tally.subjects.thickness;
    const entered = format.bundleThickness(tally.form);
    const keeping = [t("results.ask.keep", { value: entered }), keep];
    if (!thicknessDiffers(subject)) {
      const choosing = hasStacksToChoose(tally) && [t("results.tools.stacks"), () => commands.start("stacks")];
      return { text: t("trade.warnings.mixed_thickness"), answers: [choosing, keeping] };
    }
    const thicknessMm = plainThickness(subject.measuredMm, tally.form.units);
    const adopt = () => commands.answer("thickness", { ...subject, enteredMm: thicknessMm }, { thicknessMm });
    const measured = t("results.ask.measured", { entered, measured: format.thickness(subject.measuredMm) });
    return {
      text: subject.layersDiffer ? `${measured} ${t("trade.warnings.mixed_thickness")}` : measured,
      answers: [keeping, [t("results.ask.use", { value: format.thickness(thicknessMm) }), adopt]],
    };
  },

  lumber_type({ t, tally, commands, keep }) {
    const entered = tally.form.lumberType;
    const lumberType = entered === "edged" ? "unedged" : "edged";
    return {
      text: t(`results.ask.looks.${lumberType}`),
      answers: [
        [t(`results.ask.keepType.${entered}`), keep],
        [t(`results.ask.switchTo.${lumberType}`), () => commands.answer("lumber_type", lumberType, { lumberType })],
      ],
    };
  },
};

/** The open question, under the photo that it is about. One tap answers it. */
export function Question() {
  const { t } = useTranslation();
  const results = useResults();
  const { question, tally, isEditable, commands } = results;
  const keep = () => commands.answer(question, tally.subjects[question]);
  const { title = t(`trade.questions.${question}`), text, ...asked } = ASKERS[question]({ ...results, t, keep });
  const answers = asked.answers.filter(Boolean);
  return (
    <>
      <View style={styles.words} role="alert" testID="question">
        <View style={styles.title}>
          <Icon name="help-circle" color={tones.warning.ink} />
          <Text variant="strong" role="heading" style={styles.shrinking}>
            {title}
          </Text>
        </View>
        <Text variant="caption" color={colors.textSecondary}>
          {text}
        </Text>
      </View>
      <View style={styles.answers}>
        {answers.map(([label, onPress], position) => (
          <Button
            key={label}
            kind={position === answers.length - 1 ? "primary" : "secondary"}
            label={label}
            disabled={!isEditable}
            onPress={onPress}
            style={styles.answer}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2, paddingHorizontal: space.xs },
  title: { flexDirection: "row", alignItems: "center", gap: 6 },
  shrinking: { flexShrink: 1 },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  answer: { minHeight: 54, flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
