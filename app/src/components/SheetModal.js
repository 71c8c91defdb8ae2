import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Dialog } from "../device/Dialog";
import { colors, column, sheet, space } from "../theme";
import { IconButton } from "./IconButton";
import { shieldSpotOf, TapShield } from "./TapShield";
import { Text } from "./Text";

const RISE = { distance: 48, duration: 140 };

// The Modal's own slide would move the dark backdrop too, and on iOS delays whatever is presented next.
function Rising({ style, children }) {
  const [translateY] = useState(() => new Animated.Value(RISE.distance));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: RISE.duration,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}

/** A sheet that rises from the bottom and stays above the keyboard. `footer` stays in view while the rest scrolls. */
export function SheetModal({ visible, title, onClose, footer, scroll = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function closeByBackdrop(event) {
    shieldSpotOf(event);
    onClose();
  }

  return (
    <Dialog visible={visible} label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + space.xl }]}>
        <Pressable style={StyleSheet.absoluteFill} onPress={closeByBackdrop} aria-hidden tabIndex={-1} />
        <Rising style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }]}>
          <View style={styles.header}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" kind="fill" label={t("common.close")} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.shrinking]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Rising>
      </KeyboardAvoidingView>
      <TapShield />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: { ...sheet, ...column, flexShrink: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.lg, paddingBottom: space.sm },
  title: { flex: 1, paddingLeft: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  shrinking: { flexShrink: 1 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
