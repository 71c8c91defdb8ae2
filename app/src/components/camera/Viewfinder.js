import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { pickPhoto, takePhotoWithSystemCamera } from "../../device/photoPicker";
import { useLiveCamera } from "../../device/useLiveCamera";
import { useAction } from "../../hooks/useAction";
import { colors, radius, space } from "../../theme";
import { haptics } from "../../utils/haptics";
import { ErrorBanner } from "../ErrorBanner";
import { IconButton } from "../IconButton";
import { Touchable } from "../Touchable";
import { CameraFrame } from "./CameraFrame";
import { CameraProblem, isCameraProblem } from "./CameraProblem";
import { FramingGuide } from "./FramingGuide";
import { Hint } from "./Hint";
import { Level } from "./Level";

const SHUTTER_SIZE = 80;
const GALLERY_SIZE = 64;
const PHOTO_ASPECT = 3 / 4;

/** The live camera with its guides. `onPhoto(photo)` gets what the shutter or the gallery gives. */
export function Viewfinder({ title, onPhoto }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const active = useIsFocused();
  const [torch, setTorch] = useState(false);
  const [pictureWidth, setPictureWidth] = useState(0);
  const camera = useLiveCamera({ active, torch });
  const { run, busy, error } = useAction();
  // Apart from `run`, because some browsers never report a cancelled picker, which must not leave the shutter waiting.
  const [pickerError, setPickerError] = useState(null);
  const isLive = camera.state === "live";

  const takeFrom = (picker) => picker().then((photo) => photo && run(() => onPhoto(photo)), setPickerError);

  function shoot() {
    haptics.capture();
    if (isLive) run(async () => onPhoto(await camera.capture()));
    else takeFrom(takePhotoWithSystemCamera);
  }

  const torchButton = isLive && camera.hasTorch && (
    <IconButton
      icon={torch ? "flashlight" : "flashlight-outline"}
      kind={torch ? "active" : "onDark"}
      role="switch"
      selected={torch}
      label={t("camera.torch")}
      onPress={() => setTorch(!torch)}
    />
  );

  const corner = (
    <>
      {torchButton}
      <IconButton icon="help" kind="onDark" label={t("help.title")} onPress={() => navigation.navigate("Help")} />
    </>
  );

  const controls = (
    <>
      <ErrorBanner error={error ?? pickerError} />
      <Hint text={t("camera.hint")} />
      <View style={styles.buttons}>
        <IconButton
          icon="images-outline"
          kind="onDark"
          size={GALLERY_SIZE}
          label={t("camera.choosePhoto")}
          disabled={busy}
          onPress={() => takeFrom(pickPhoto)}
        />
        <Touchable
          label={t("camera.takePhoto")}
          disabled={busy || !(isLive || camera.state === "insecure")}
          onPress={shoot}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc}>{busy && <ActivityIndicator color={colors.text} />}</View>
        </Touchable>
        <View style={styles.balance} />
      </View>
    </>
  );

  return (
    <CameraFrame title={title} corner={corner} controls={controls}>
      <View style={styles.room} onLayout={({ nativeEvent }) => setPictureWidth(nativeEvent.layout.width)}>
        <View style={[styles.picture, { maxHeight: pictureWidth / PHOTO_ASPECT }]}>
          {camera.preview}
          {isLive && <FramingGuide />}
          {isLive && active && <Level />}
        </View>
      </View>
      {isCameraProblem(camera.state) && <CameraProblem state={camera.state} openSettings={camera.openSettings} />}
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  room: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  picture: { height: "100%", aspectRatio: PHOTO_ASPECT },
  buttons: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.xl + space.sm },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.onDark,
  },
  shutterDisc: { flex: 1, justifyContent: "center", borderRadius: radius.round, backgroundColor: colors.onDark },
  balance: { width: GALLERY_SIZE },
});
