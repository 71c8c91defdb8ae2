import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { maxBy } from "../../../../core/statistics.js";
import { colors, column, radius, space, TOUCH } from "../../theme";
import { centreOf, pin, scaleToFit, toPhoto } from "../../utils/viewport";
import { IconButton } from "../IconButton";
import { Touchable } from "../Touchable";
import { OutlinedPhoto } from "./OutlinedPhoto";

const SHARE_OF_SCREEN = 0.38;
// How far the two buttons reach in from the upper corners, in points.
const BUTTON_REACH = { x: space.lg + TOUCH, y: space.sm + TOUCH };

/** The part of the photo that a header shows, so that `rect` lies below the buttons or between them, whichever is larger. */
function viewClearOfButtons(rect, width, height) {
  const bottom = height - radius.sheet;
  const frames = [
    { left: 0, top: BUTTON_REACH.y, right: width, bottom },
    { left: BUTTON_REACH.x, top: 0, right: width - BUTTON_REACH.x, bottom },
  ];
  const frame = maxBy(frames, (one) => scaleToFit(rect, one));
  const view = pin(centreOf(rect), centreOf(frame), scaleToFit(rect, frame));
  const [left, top] = toPhoto(view, [0, 0]);
  return { left, top, right: left + width / view.scale, bottom: top + height / view.scale };
}

/** The photo at the top of Detail. It opens Results, where anyone may zoom in on the boards. */
export function PhotoHeader({ measurement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, column.maxWidth);
  const height = screen.height * SHARE_OF_SCREEN + radius.sheet;
  const open = () => navigation.navigate("Results", { id: measurement.id });
  return (
    <>
      <Touchable aria-hidden tabIndex={-1} onPress={open} style={[styles.photo, { height }]}>
        <OutlinedPhoto measurement={measurement} viewAround={(rect) => viewClearOfButtons(rect, width, height)} />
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
