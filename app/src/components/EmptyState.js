import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../theme";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";

/** Fills a screen that has nothing to list yet, and says what to do. The children are its buttons. */
export function EmptyState({ icon, picture, title, text, busy, children }) {
  return (
    <View style={styles.state}>
      {busy ? <ActivityIndicator size="large" color={colors.action} /> : picture}
      {!busy && icon && <IconBadge icon={icon} size={72} />}
      {title && (
        <Text variant="heading" style={styles.centred}>
          {title}
        </Text>
      )}
      {text && (
        <Text color={colors.textSecondary} style={styles.centred}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.xl },
  centred: { textAlign: "center" },
});
