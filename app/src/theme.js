import { Platform } from "react-native";

/** The bright colours suit icons and outlines. Their "ink" versions reach 4.5:1 as text, or under white text. */
export const colors = {
  text: "#1C1C1E",
  textSecondary: "#3C3C43",
  textMuted: "#636366",
  onDark: "#FFFFFF",
  onDarkMuted: "#D1D1D6",
  ground: "#F2F2F7",
  surface: "#FFFFFF",
  fill: "rgba(120, 120, 128, 0.16)",
  line: "rgba(60, 60, 67, 0.16)",
  fieldBorder: "#8E8E93",
  black: "#000000",
  scrim: "rgba(0, 0, 0, 0.55)",
  smoke: "rgba(28, 28, 30, 0.88)",
  action: "#007AFF",
  success: "#34C759",
  warning: "#FF9500",
  danger: "#FF3B30",
  accent: "#5856D6",
  actionInk: "#0062CC",
  successInk: "#1B7A36",
  dangerInk: "#C4211A",
};

/** One colour for each board length of a bundle, in turn. */
export const overlayColors = ["#3B82F6", "#8B5CF6", "#EC4899", "#F59E0B", "#06B6D4", "#10B981", "#EF4444"];

export const woodColors = { faces: ["#E3BC83", "#D6A86A", "#EBCB9A", "#C99857"], grain: "#8A5A24" };

export const tones = {
  info: { fill: "#E3EFFF", ink: "#1E40AF" },
  success: { fill: "#DCFCE7", ink: "#166534" },
  warning: { fill: "#FEF3C7", ink: "#92400E" },
  danger: { fill: "#FEE2E2", ink: "#991B1B" },
  accent: { fill: "#E9E8FC", ink: "#3F3DAE" },
  neutral: { fill: "#E5E5EA", ink: "#3C3C43" },
};

// The light fill is dense enough that muted text keeps its contrast over a black photo.
export const glass = {
  blur: 35,
  light: { fill: "rgba(255, 255, 255, 0.88)", border: "rgba(255, 255, 255, 0.35)" },
  dark: { fill: "rgba(28, 28, 30, 0.72)", border: "rgba(255, 255, 255, 0.16)" },
};

export const radius = { chip: 8, control: 14, panel: 20, sheet: 32, round: 999 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

const textStyle = (fontSize, lineHeight, fontWeight, color, letterSpacing = 0) => ({
  fontSize,
  lineHeight,
  fontWeight,
  color,
  letterSpacing,
  fontVariant: ["tabular-nums"],
});

export const type = {
  hero: textStyle(30, 36, "800", colors.text, -0.6),
  title: textStyle(22, 28, "700", colors.text, -0.4),
  heading: textStyle(18, 24, "700", colors.text, -0.3),
  strong: textStyle(16, 22, "600", colors.text),
  body: textStyle(16, 22, "400", colors.text),
  label: textStyle(14, 18, "600", colors.textSecondary),
  caption: textStyle(14, 18, "400", colors.textMuted),
};

/** For figures in tight places, on top of a variant. */
export const smallPrint = { fontSize: 13, lineHeight: 17 };

/** A browser would set text inside an SVG in a serif. */
export const svgFontFamily = Platform.select({ web: "-apple-system, Roboto, Helvetica, Arial, sans-serif" });

export const outline = { width: 3, fillOpacity: 0.15 };

export const shadow = { boxShadow: "0 6px 20px rgba(0, 0, 0, 0.18)" };

/** The smallest target that a gloved thumb hits, in points. */
export const TOUCH = 48;

export const MAX_CONTENT_WIDTH = 640;

/** Keeps a page readable on a tablet or a desktop browser. */
export const column = { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" };

/** A light page that rises over a dark one. */
export const sheet = {
  borderTopLeftRadius: radius.sheet,
  borderTopRightRadius: radius.sheet,
  backgroundColor: colors.ground,
};
