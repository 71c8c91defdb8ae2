import { documents } from "../device/files";
import { cachedPhotoUri } from "../state/photoCache";
import { useUser } from "../state/sessionStore";
import { useLoaded } from "./useLoaded";

/** The address of a photo that is still on the phone, or null while it is looked up. */
export const useLocalPhotoUri = (photoPath = null) => useLoaded(photoPath, () => documents.uri(photoPath));

/** The address of a bundle's photo at `size` ("preview" or "thumbnail"), or null while it cannot be had. */
export function usePhotoUri(measurement, size = "preview") {
  const user = useUser();
  const local = useLocalPhotoUri(measurement?.upload?.photoPath);
  const key = measurement?.photoId && !measurement.upload ? `${measurement.id}/${measurement.photoId}/${size}` : null;
  const downloaded = useLoaded(key, () => cachedPhotoUri(user.id, measurement, size));
  return local ?? downloaded;
}
