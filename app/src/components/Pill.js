import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A small tinted label that states a fact, such as a status or a role. */
export function Pill({ label, icon, tone = "neutral" }) {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
