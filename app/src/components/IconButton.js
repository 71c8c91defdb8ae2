import { StyleSheet } from "react-native";
import { colors, radius, TOUCH } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const KINDS = {
  plain: { fill: "transparent", ink: colors.text },
  fill: { fill: colors.fill, ink: colors.text },
  onDark: { fill: colors.smoke, ink: colors.onDark },
  active: { fill: colors.actionInk, ink: colors.onDark },
};

/** A round button that shows only an icon; `label` is what a screen reader says. */
export function IconButton({ icon, kind = "plain", size = TOUCH, style, ...props }) {
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable style={[styles.disc, { width: size, height: size, backgroundColor: fill }, style]} {...props}>
      <Icon name={icon} size={size / 2} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
