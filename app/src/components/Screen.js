import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, space } from "../theme";
import { BackButton } from "./BackButton";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { Footer } from "./Footer";
import { Text } from "./Text";

/** A light page with a back button and a title. `actions` sit beside the title; `footer` holds the main action. */
export function Screen({ title, actions, footer, scroll = true, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  const content = [styles.content, { paddingBottom: space.lg + (footer ? 0 : insets.bottom) }];
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar />
      <View style={styles.header}>
        <BackButton kind="fill" />
        <Text variant="title" role="heading" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        {actions}
      </View>
      {scroll ? (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
          {children}
        </ScrollView>
      ) : (
        <View style={[content, styles.fill]}>{children}</View>
      )}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    ...column,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  content: { ...column, flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  fill: { flex: 1 },
});
