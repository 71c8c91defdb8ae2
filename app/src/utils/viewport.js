// How a photo lies on the screen. A view is {x, y, scale}: screen point = photo pixel × scale + (x, y).
// Rectangles are {left, top, right, bottom}. All of this also runs on the UI thread, hence "worklet".

/** Points that the photo's edge may be pulled into the frame, so that a thumb can reach the outermost boards. */
const EDGE_SLACK = 48;

export function toScreen(view, [x, y]) {
  "worklet";
  return [x * view.scale + view.x, y * view.scale + view.y];
}

export function toPhoto(view, [x, y]) {
  "worklet";
  return [(x - view.x) / view.scale, (y - view.y) / view.scale];
}

export function centreOf(rect) {
  "worklet";
  return [(rect.left + rect.right) / 2, (rect.top + rect.bottom) / 2];
}

/** The rectangle grown on every side; a negative margin shrinks it. */
export function padRect(rect, marginX, marginY) {
  "worklet";
  return {
    left: rect.left - marginX,
    top: rect.top - marginY,
    right: rect.right + marginX,
    bottom: rect.bottom + marginY,
  };
}

export function encloses(outer, inner) {
  "worklet";
  return (
    outer.left <= inner.left && outer.top <= inner.top && outer.right >= inner.right && outer.bottom >= inner.bottom
  );
}

/** The part of the photo that shows in a rectangle of the screen. */
export function photoRectIn(view, screenRect, photo) {
  "worklet";
  const [left, top] = toPhoto(view, [screenRect.left, screenRect.top]);
  const [right, bottom] = toPhoto(view, [screenRect.right, screenRect.bottom]);
  return {
    left: Math.max(left, photo.left),
    top: Math.max(top, photo.top),
    right: Math.min(right, photo.right),
    bottom: Math.min(bottom, photo.bottom),
  };
}

/** The largest scale at which a rectangle of the photo fits in the frame. */
export function scaleToFit(rect, frame) {
  "worklet";
  return Math.min(
    (frame.right - frame.left) / (rect.right - rect.left),
    (frame.bottom - frame.top) / (rect.bottom - rect.top),
  );
}

/** The view of this scale that puts a pixel of the photo at a point of the screen. */
export function pin([photoX, photoY], [screenX, screenY], scale) {
  "worklet";
  return { x: screenX - photoX * scale, y: screenY - photoY * scale, scale };
}

function confineOffset(offset, size, frameStart, frameEnd) {
  "worklet";
  const spare = frameEnd - frameStart - size;
  if (spare >= 0) return frameStart + spare / 2;
  return Math.min(frameStart + EDGE_SLACK, Math.max(frameEnd - size - EDGE_SLACK, offset));
}

/** The nearest view in which the photo fills the frame, or is centred where it is too small to. */
export function confine(view, photo, frame) {
  "worklet";
  return {
    x: confineOffset(view.x, photo.right * view.scale, frame.left, frame.right),
    y: confineOffset(view.y, photo.bottom * view.scale, frame.top, frame.bottom),
    scale: view.scale,
  };
}
