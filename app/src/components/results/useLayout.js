import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStableCallback } from "../../hooks/useStableCallback";
import { space, TOUCH } from "../../theme";

// The share of the screen's height that the controls take while the list is unfolded.
const LIST_SHARE = { below: 0.56, beside: 0.8 };
const SIDE_PANEL_WIDTH = 344;
// A phone on its side. An upright one above its keyboard is narrower, and a tablet has height enough.
const SIDEWAYS = { minWidth: 560, maxHeight: 500 };
const MIN_FRAME_HEIGHT = 80;

/** The room for the photo, given the gap between the title and the panel: the legend's row is left out of it. */
function frameIn({ x, y, width, height }) {
  const top = y + TOUCH;
  return { left: x, right: x + width, top, bottom: Math.max(y + height, top + MIN_FRAME_HEIGHT) };
}

/** The controls stand in a column at the right, which has no height to spare, so the hints go under the photo. */
function sideBySide(width, height, insets) {
  const right = width - insets.right - SIDE_PANEL_WIDTH;
  return {
    frame: { left: insets.left, right, top: insets.top, bottom: height - insets.bottom - TOUCH - space.sm },
    column: { left: right, right: insets.right },
    hintPlace: { position: "absolute", right: SIDE_PANEL_WIDTH, bottom: 0, width: right - insets.left - space.sm },
  };
}

/**
 * Shares the screen between the photo and the controls. Gives the photo's `frame` (null until `onGap` has had the gap's
 * layout), the styles `overlayPlace` and `hintPlace`, and the least `controlsHeight`.
 */
export function useLayout({ mode, question }, isListOpen) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [gapFrame, setGapFrame] = useState(null);
  const isSideways = width >= SIDEWAYS.minWidth && height <= SIDEWAYS.maxHeight;
  const side = useMemo(() => isSideways && sideBySide(width, height, insets), [isSideways, width, height, insets]);

  // The photo is fitted to the panel at rest. A tool's taller panel must not move it under a finger that just tapped it.
  const onGap = useStableCallback((layout) => {
    const frame = { ...frameIn(layout), cause: `${question}/${isListOpen}` };
    if (mode.name === "browse" || frame.right !== gapFrame?.right) setGapFrame(frame);
  });

  return {
    frame: side ? side.frame : gapFrame,
    overlayPlace: [{ paddingTop: insets.top, paddingBottom: insets.bottom + space.sm }, side.column],
    hintPlace: side.hintPlace,
    controlsHeight: isListOpen ? LIST_SHARE[side ? "beside" : "below"] * height : undefined,
    onGap,
  };
}
