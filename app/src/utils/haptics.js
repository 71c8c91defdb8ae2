import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

// A phone without a vibration motor rejects the call, which must not stop the action that asked for it.
const impact = (style) => () => void impactAsync(style).catch(() => {});

export const haptics = {
  select: impact(ImpactFeedbackStyle.Light),
  commit: impact(ImpactFeedbackStyle.Medium),
  capture: impact(ImpactFeedbackStyle.Heavy),
};
