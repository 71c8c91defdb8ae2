import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, tones } from "../../theme";
import { isClean, marksOf } from "../../utils/review";
import { Icon } from "../Icon";
import { Text } from "../Text";

function Mark({ icon, tone, label, text, style }) {
  const { ink } = tones[tone];
  return (
    <View role="img" aria-label={label} style={[styles.mark, style]}>
      <Icon name={icon} size={16} color={ink} />
      <Text variant="label" color={ink} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

/** A row's open questions, warnings, unchecked doubts and hand edits, as signs with their counts. */
export function Marks({ bundle, besideVerdict }) {
  const { t } = useTranslation();
  const marks = marksOf(bundle).slice(besideVerdict ? 1 : 0);
  return marks.map(({ name, count, icon, tone }) => (
    <Mark key={name} icon={icon} tone={tone} label={t(`review.marks.${name}`, { count })} text={count} />
  ));
}

/** The gravest of them in words, or that there is none. */
export function Verdict({ bundle }) {
  const { t } = useTranslation();
  const [gravest] = marksOf(bundle);
  if (!gravest && !isClean(bundle)) return null;
  const { name, count, icon = "checkmark-circle", tone = "success" } = gravest ?? {};
  const text = gravest ? t(`review.marks.${name}`, { count }) : t("review.clean");
  return <Mark icon={icon} tone={tone} label={text} text={text} style={styles.shrinking} />;
}

const styles = StyleSheet.create({
  mark: { flexDirection: "row", alignItems: "center", gap: 2, paddingRight: space.xs },
  shrinking: { flexShrink: 1, paddingVertical: 3 },
});
