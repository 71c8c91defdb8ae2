import { StyleSheet, View } from "react-native";
import { colors, radius, space, TOUCH } from "../theme";
import { haptics } from "../utils/haptics";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A one-tap choice. `color` adds a dot, as for a board length. */
export function Chip({ label, selected, onPress, icon, color, style, ...props }) {
  const ink = selected ? colors.onDark : colors.text;
  const choose = () => {
    haptics.select();
    onPress();
  };
  return (
    <Touchable
      label={label}
      selected={selected}
      onPress={choose}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {color && <View style={[styles.dot, { backgroundColor: color }]} />}
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ style, ...props }) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.actionInk },
  dot: { width: 14, height: 14, borderRadius: radius.round, borderWidth: 1.5, borderColor: colors.surface },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
