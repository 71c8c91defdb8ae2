import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { colors, column, space } from "../../theme";
import { Button } from "../Button";
import { Glass } from "../Glass";
import { IconBadge } from "../IconBadge";
import { Text } from "../Text";

const ICONS = { denied: "eye-off-outline", unavailable: "camera-outline", insecure: "lock-open-outline" };

export const isCameraProblem = (state) => state in ICONS;

/** Says why there is no live picture, and what works instead. */
export function CameraProblem({ state, openSettings }) {
  const { t } = useTranslation();
  const textKey = state === "denied" && !openSettings ? "camera.denied.browserText" : `camera.${state}.text`;
  return (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.page}>
      <Glass style={styles.panel}>
        <IconBadge icon={ICONS[state]} tone="warning" size={48} />
        <Text variant="heading">{t(`camera.${state}.title`)}</Text>
        <Text color={colors.textSecondary}>{t(textKey)}</Text>
        {state === "denied" && openSettings && <Button label={t("camera.openSettings")} onPress={openSettings} />}
      </Glass>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flexGrow: 1, justifyContent: "center", padding: space.lg },
  panel: { gap: space.md, padding: space.xl },
});
