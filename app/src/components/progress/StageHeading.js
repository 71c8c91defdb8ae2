import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../../theme";
import { IconBadge } from "../IconBadge";
import { Text } from "../Text";

/** What is happening to the bundle. Without an `icon` it is under way, and a spinner shows. */
export function StageHeading({ icon, tone, title, text }) {
  return (
    <View role="status" style={styles.row}>
      {icon ? (
        <IconBadge icon={icon} tone={tone} size={48} />
      ) : (
        <ActivityIndicator size="large" color={colors.action} style={styles.spinner} />
      )}
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {text && <Text color={colors.textSecondary}>{text}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  spinner: { width: 48, height: 48 },
  words: { flex: 1, gap: 2 },
});
