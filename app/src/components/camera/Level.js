import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { watchUp } from "../../device/gravity";
import { colors, radius } from "../../theme";
import { tiltOf } from "./tilt";
import { Button } from "../Button";
import { Hint } from "./Hint";

const POINTS_PER_DEGREE = 2;
const MAX_SHIFT = 60;

/** A cross with a horizon that turns green when the phone is upright. It coaches, and never blocks the shutter. */
export function Level() {
  const { t } = useTranslation();
  const [tilt, setTilt] = useState(null);
  const [permission, setPermission] = useState(null);
  useEffect(
    () =>
      watchUp(
        (up) => setTilt(tiltOf(up)),
        (ask) => setPermission({ ask }),
      ),
    [],
  );

  if (permission) {
    const allow = () => permission.ask().finally(() => setPermission(null));
    return <Button kind="onDark" label={t("camera.showLevel")} onPress={allow} style={styles.ask} />;
  }
  if (!tilt) return null;

  const shift = Math.max(-MAX_SHIFT, Math.min(MAX_SHIFT, -tilt.pitch * POINTS_PER_DEGREE));
  const horizon = {
    backgroundColor: tilt.isUpright ? colors.success : colors.warning,
    transform: [{ rotate: `${tilt.turn}deg` }, { translateY: shift }],
  };
  return (
    <View style={styles.level}>
      <View style={[styles.bar, styles.across]} />
      <View style={[styles.bar, styles.upright]} />
      <View style={[styles.bar, styles.horizon, horizon]} />
      {!tilt.isUpright && <Hint text={t("camera.holdUpright")} style={styles.advice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  level: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  ask: { position: "absolute", alignSelf: "center", top: "45%" },
  bar: { position: "absolute", borderRadius: radius.round, backgroundColor: colors.onDark },
  across: { width: 32, height: 2 },
  upright: { width: 2, height: 32 },
  horizon: { width: 140, height: 4 },
  advice: { transform: [{ translateY: 96 }] },
});
