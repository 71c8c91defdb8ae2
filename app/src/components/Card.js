import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../theme";
import { Text } from "./Text";

/** A white panel on a light page, with an optional heading. */
export function Card({ title, style, children, ...props }) {
  return (
    <View style={[styles.card, style]} {...props}>
      {title && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.panel, backgroundColor: colors.surface },
});
