import { cloudNoise, noise, saturate } from "./noise.js";

/** (random, radiance, camera, subject) -> veils its face in stretch film: a haze, with bright creases along the wrap. */
export function addFilm(random, radiance, camera, { width, height }) {
  const level = (random.between(1.2, 2.5) * radiance.reduce((sum, value) => sum + value)) / radiance.length;
  const [haze, creases, creaseMm] = [random.scale(0.04, 0.3), random.between(0.2, 0.8), random.scale(4, 14)];
  const [slope, seed, top] = [random.normal(0.12), random.between(0, 250), height * random.between(0.6, 1.4)];
  const ray = new Float64Array(6);
  for (let at = 0; at < radiance.length / 3; at++) {
    camera.aim(at % camera.width, Math.floor(at / camera.width), ray);
    const x = ray[0] - (ray[2] * ray[3]) / ray[5];
    const y = ray[1] - (ray[2] * ray[4]) / ray[5];
    if (ray[5] <= 0 || x < 0 || x > width || y < 0 || y > Math.min(height, top + slope * x)) continue;
    const sheen = cloudNoise(x / 300 + seed, y / 110);
    const fold = noise(x / 260, (y + slope * x + 35 * sheen) / creaseMm + seed);
    const veil = saturate(haze * (1 + sheen) + creases * saturate(3 * (fold + 0.6 * sheen) - 1.5));
    for (let k = 0; k < 3; k++) radiance[3 * at + k] += veil * (level * (1 + 0.05 * k) - radiance[3 * at + k]);
  }
}
