import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { getPermissionStatus } from './support/permissionStatus';

const PHOTO_SIZE = 512;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

// The iOS editor can return an image that is not square.
function getCenteredSquare({ width, height }) {
  const size = Math.min(width, height);
  return {
    originX: Math.floor((width - size) / 2),
    originY: Math.floor((height - size) / 2),
    width: size,
    height: size,
  };
}

async function createFormPart({ canceled, assets }) {
  if (canceled) return null;
  const [asset] = assets;
  const image = await ImageManipulator.manipulate(asset.uri)
    .crop(getCenteredSquare(asset))
    .resize({ width: PHOTO_SIZE, height: PHOTO_SIZE })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, name: 'avatar.jpg', type: 'image/jpeg' };
}

/**
 * `takePhoto` and `pickPhoto` resolve to a FormData part, or to null on cancel. The system's photo
 * picker needs no permission.
 */
export function createImagePicker() {
  return {
    getCameraPermission: async () => getPermissionStatus(await getCameraPermissionsAsync()),
    requestCameraPermission: async () => getPermissionStatus(await requestCameraPermissionsAsync()),
    takePhoto: async () =>
      createFormPart(await launchCameraAsync({ ...PICKER_OPTIONS, cameraType: 'front' })),
    pickPhoto: async () => createFormPart(await launchImageLibraryAsync(PICKER_OPTIONS)),
  };
}
