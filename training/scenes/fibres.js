/**
 * (random, {radiance, ends, width, height}, boards) -> draws the torn fibres that a crosscut saw leaves along the edges
 * of each board. They take the board's own colour, and so hide parts of the joints.
 */
export function addTornFibres(random, { radiance, ends, width, height }, boards) {
  const indexAt = (x, y) => (x < 0 || y < 0 || x >= width || y >= height ? -1 : Math.floor(y) * width + Math.floor(x));
  for (const { polygon, number, fibres, thicknessPx } of boards) {
    const centre = [0, 1].map((k) => polygon.reduce((sum, point) => sum + point[k], 0) / polygon.length);
    polygon.forEach(([x0, y0], edge) => {
      const [x1, y1] = polygon[(edge + 1) % polygon.length];
      const length = Math.hypot(x1 - x0, y1 - y0);
      const outward = Math.atan2(x1 - x0, y0 - y1);
      const isTorn = random.chance(0.3);
      const count = (fibres * (isTorn ? 9 : 1) * length * random.next()) / thicknessPx;
      const lean = random.normal(0.5);
      for (let i = 1; i < count; i++) {
        const along = random.next();
        let [x, y] = [x0 + (x1 - x0) * along, y0 + (y1 - y0) * along];
        const source = indexAt(x + 2 * Math.sign(centre[0] - x), y + 2 * Math.sign(centre[1] - y));
        if (ends[source] !== number) continue;
        const gain = random.between(0.9, 1.7);
        const colour = [0, 1, 2].map((k) => radiance[3 * source + k] * gain * (1 + 0.1 * k));
        const angle = outward + lean + random.normal(0.5);
        const opacity = random.between(0.25, 0.7) * Math.min(1, thicknessPx / 25);
        for (let left = thicknessPx * random.scale(0.04, isTorn ? 0.3 : 0.12); left > 0; left -= 0.6) {
          const at = indexAt(x, y);
          for (let k = 0; at >= 0 && k < 3; k++) radiance[3 * at + k] += (colour[k] - radiance[3 * at + k]) * opacity;
          x += 0.6 * Math.cos(angle);
          y += 0.6 * Math.sin(angle);
        }
      }
    });
  }
}
