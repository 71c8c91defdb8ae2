// Large enough that the middle of a crop is beyond the reach of its borders, as most of a photo is.
export const CROP_WIDTH = 416;
export const CROP_HEIGHT = 320;
/** A scene is brought to this width before it is cropped, so that its boards are about as thick as in a close look. */
export const SHRUNKEN_WIDTH = 544;

/**
 * (random, scene) -> a random view into the scene: scaled, rolled, mirrored, sometimes upside down or on its side, and
 * gently bent, as cupped boards and sagging layers are. `locate(x, y, out)` puts the unbent crop position in out[0..1]
 * and the scene position in out[2..3]; `toCrop` takes a scene point to the unbent crop.
 */
export function drawWindow(random, { width, height }) {
  const onSide = random.chance(0.06);
  const angle = random.normal(random.chance(0.15) ? 0.12 : 0.025) + (onSide ? Math.PI / 2 : 0);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const spanX = Math.abs(cos) * CROP_WIDTH + Math.abs(sin) * CROP_HEIGHT + 12;
  const spanY = Math.abs(sin) * CROP_WIDTH + Math.abs(cos) * CROP_HEIGHT + 12;
  const step = Math.min((random.scale(0.98, 1.33) * width) / SHRUNKEN_WIDTH, width / spanX, height / spanY);
  const stepX = Math.min(step, step * random.scale(0.85, 1.15)) * random.sign();
  const stepY = Math.min(step, step * random.scale(0.85, 1.15)) * (random.chance(0.12) ? -1 : 1);
  const centreX = random.between((step * spanX) / 2, width - (step * spanX) / 2);
  const centreY = random.between((step * spanY) / 2, height - (step * spanY) / 2);

  const [bendPx, waveX, waveY, phase] = [
    random.chance(0.5) ? random.between(0, 2.5) : 0,
    random.between(0.008, 0.03),
    random.between(0, 0.025),
    random.between(0, 7),
  ];
  const wave = (length, rate, start) => Float32Array.from({ length }, (_, i) => Math.sin(start + rate * i));
  const [byColumn, byRow] = [wave(CROP_WIDTH, waveX, phase), wave(CROP_HEIGHT, waveY, 2 * phase)];

  return {
    onSide,
    scale: 1 / step,
    locate(x, y, out) {
      out[0] = x;
      out[1] = y + bendPx * byColumn[x | 0] * byRow[y | 0];
      const u = (out[0] - CROP_WIDTH / 2) * stepX;
      const v = (out[1] - CROP_HEIGHT / 2) * stepY;
      out[2] = Math.min(width - 1, Math.max(0.5, centreX + u * cos - v * sin));
      out[3] = Math.min(height - 1, Math.max(0.5, centreY + u * sin + v * cos));
    },
    toCrop([x, y]) {
      const [u, v] = [x - centreX, y - centreY];
      return [CROP_WIDTH / 2 + (u * cos + v * sin) / stepX, CROP_HEIGHT / 2 + (v * cos - u * sin) / stepY];
    },
  };
}
