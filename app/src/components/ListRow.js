import { StyleSheet, View } from "react-native";
import { colors, space, tones } from "../theme";
import { Icon } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** One line of a menu or list. With `onPress` it is a button, and shows a chevron unless given `right`. */
export function ListRow({ icon, tone, title, detail, onPress, disabled, right }) {
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong" color={tone === "danger" ? tones.danger.ink : undefined}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {right === undefined && onPress ? <Icon name="chevron-forward" size={20} color={colors.textMuted} /> : right}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={title} onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: 2 },
});
