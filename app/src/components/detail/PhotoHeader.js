import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { colors, radius, space } from "../../theme";
import { IconButton } from "../IconButton";
import { Touchable } from "../Touchable";
import { OutlinedPhoto } from "./OutlinedPhoto";

const SHARE_OF_SCREEN = 0.34;

/** The photo at the top of Detail. It opens Results, where anyone may zoom in on the boards. */
export function PhotoHeader({ measurement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const open = () => navigation.navigate("Results", { id: measurement.id });
  return (
    <>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={open}
        style={[styles.photo, { height: height * SHARE_OF_SCREEN + radius.sheet }]}
      >
        <OutlinedPhoto measurement={measurement} />
      </Touchable>
      <IconButton
        icon="expand-outline"
        kind="onDark"
        label={t("detail.showBoards")}
        onPress={open}
        style={styles.expand}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet's round corners lie over the photo's lower edge.
  photo: { marginBottom: -radius.sheet, backgroundColor: colors.black },
  expand: { position: "absolute", top: space.sm, right: space.lg },
});
