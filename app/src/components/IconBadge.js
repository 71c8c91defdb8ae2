import { StyleSheet, View } from "react-native";
import { radius, tones } from "../theme";
import { Icon } from "./Icon";

/** An icon on a tinted disc. */
export function IconBadge({ icon, tone = "info", size = 40 }) {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
