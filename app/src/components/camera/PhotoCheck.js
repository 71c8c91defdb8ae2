import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useLocalPhotoUri } from "../../hooks/usePhotoUri";
import { colors, space } from "../../theme";
import { Button } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { Text } from "../Text";
import { ZoomablePhoto } from "../ZoomablePhoto";
import { CameraFrame } from "./CameraFrame";
import { Hint } from "./Hint";

/** A close look at the photo just taken, before it is used. */
export function PhotoCheck({ capture, onRetake, onUse }) {
  const { t } = useTranslation();
  const uri = useLocalPhotoUri(capture.photoPath);
  const [cannotShow, setCannotShow] = useState(false);
  const { run, error } = useAction();

  const controls = (
    <>
      <ErrorBanner error={error} />
      <Text variant="label" color={colors.onDarkMuted} style={styles.advice}>
        {t(capture.retakeId ? "camera.replaceAdvice" : "camera.checkAdvice")}
      </Text>
      <View style={styles.buttons}>
        <Button kind="onDark" size="large" label={t("common.retake")} onPress={() => run(onRetake)} />
        <Button
          size="large"
          icon="checkmark"
          label={t("camera.usePhoto")}
          onPress={() => run(onUse)}
          style={styles.use}
        />
      </View>
    </>
  );

  return (
    <CameraFrame title={t("camera.checkTitle")} controls={controls}>
      <ZoomablePhoto uri={uri} label={t("common.photo")} onError={() => setCannotShow(true)} />
      {cannotShow && <Hint text={t("camera.cannotShow")} style={styles.note} />}
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  advice: { textAlign: "center" },
  buttons: { flexDirection: "row", gap: space.md },
  use: { flex: 1 },
  note: { margin: space.xl },
});
