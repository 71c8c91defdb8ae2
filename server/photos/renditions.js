/** The JPEGs that are served in place of an original: the longest side in px (null keeps it), and the quality. */
export const RENDITIONS = {
  full: { longestSide: null, quality: 90 },
  // The largest texture that every phone can draw.
  preview: { longestSide: 4096, quality: 82 },
  thumbnail: { longestSide: 320, quality: 75 },
};

export const ORIGINAL_FILE = "original";
export const renditionFile = (size) => `${size}.jpg`;

/** The stable paths of a measurement's photo. A retake changes `photoId`, so what a path serves never changes. */
export function photoUrls({ id, photoId }) {
  const url = (size) => `/measurements/${id}/photos/${photoId}/${size}`;
  return { photoUrl: url("full"), previewUrl: url("preview"), thumbnailUrl: url("thumbnail") };
}
