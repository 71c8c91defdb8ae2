import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

// The photo comes as it was taken: smaller or cropped, it would measure worse, and its EXIF holds the focal length.
const UNCHANGED_PHOTO = { mediaTypes: ["images"], quality: 1, allowsEditing: false };

const photoOf = ({ canceled, assets }) => (canceled ? null : assets[0]);

/** Lets the user choose a photo; null when they cancel. */
export const pickPhoto = async () => photoOf(await launchImageLibraryAsync(UNCHANGED_PHOTO));

/** Opens the phone's own camera app, which a page on plain HTTP may do though it has no live camera. */
export const takePhotoWithSystemCamera = async () =>
  photoOf(await launchCameraAsync({ ...UNCHANGED_PHOTO, cameraType: "back" }));
