// From a yard and a camera's place to a picture with its labels.
import { createCamera } from "./camera.js";
import { addTornFibres } from "./fibres.js";
import { addFilm } from "./film.js";
import { labelBoards, withDarkEndsIgnored } from "./labels.js";
import { createLighting } from "./lighting.js";
import { render } from "./render.js";

// Exposes for the boards, as a phone would, and rolls off the highlights.
function develop(random, radiance, ends, { brightness, contrasts = [1, 1.45] }) {
  let [sum, count] = [0, 0];
  for (let at = 0; at < ends.length; at++) {
    const weight = ends[at] ? 1 : 0.1;
    sum += (weight * (radiance[3 * at] + radiance[3 * at + 1])) / 2;
    count += weight;
  }
  const [shoulder, contrast] = [random.between(0, 1), random.between(...contrasts)];
  // Indexed by the square root of the light, as a share of the mean, so that the shadows keep their steps.
  const curve = Uint8ClampedArray.from({ length: 4096 }, (_, step) => {
    const exposed = brightness * (step / 800) ** (2 * contrast);
    return 255 * ((exposed * (1 + shoulder / 2)) / (1 + shoulder * exposed)) ** (1 / 2.2);
  });
  const pixels = new Uint8ClampedArray(radiance.length);
  for (let i = 0; i < pixels.length; i++)
    pixels[i] = curve[Math.min(4095, 800 * Math.sqrt((radiance[i] * count) / sum)) | 0];
  return pixels;
}

/**
 * (random, yard, the camera's settings, {brightness, contrasts, raggedPx, light, film, draft}) -> {width, height,
 * pixels (RGB), ends (a board's number for each pixel), boards}
 */
export function shoot(random, yard, view, settings) {
  const groups = [...yard.near, ...yard.far];
  const camera = createCamera(view);
  const { width, height } = view;
  const { radiance, ends } = render(groups, camera, createLighting(random, yard, settings), settings);
  const boards = labelBoards(groups, camera, ends);
  addTornFibres(random, { radiance, ends, width, height }, boards);
  if (settings.film) addFilm(random, radiance, camera, yard.subject);
  const pixels = develop(random, radiance, ends, settings);
  return { width, height, pixels, ends, boards: withDarkEndsIgnored(boards, pixels, ends) };
}
