import { StyleSheet, View } from "react-native";
import { colors, radius, space, TOUCH } from "../theme";
import { haptics } from "../utils/haptics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A choice of one among a few `options` ({value, label}), all in view. Some need no label but a spoken one. */
export function Segmented({ label, hidesLabel, options, value, onChange, style }) {
  const choose = (option) => {
    if (option.value === value) return;
    haptics.select();
    onChange(option.value);
  };
  return (
    <View style={[styles.group, style]}>
      {label && !hidesLabel && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              selected={selected}
              onPress={() => choose(option)}
              style={[styles.segment, selected && styles.selected]}
            >
              <Text variant="strong" color={selected ? colors.actionInk : colors.textSecondary} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  track: { flexDirection: "row", borderRadius: radius.control, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    minHeight: TOUCH,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.action },
  label: { textAlign: "center" },
});
