import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A local address that `Image` can show. */
  uri: string;
  /** The value of a `FormData` part. */
  file: Blob | { uri: string; name: string; type: string };
}

export interface PhotoPicker {
  /** Prompts if the system allows it. The library's picker needs no permission. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | null>;
  /** Opens the system settings page on which the camera is allowed. */
  openSettings(): Promise<void>;
}

/** The server stores no longer side than this. */
const MAX_SIDE_PX = 2_560;
const JPEG_QUALITY = 0.85;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // On iOS the manipulator draws at the source's bit depth, which fails for a 10-bit HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The picker can return HEIC, WebP or over 50 megapixels, all of which the server refuses. */
async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}

export const devicePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return null;
    const uri = await convertToJpeg(asset.uri);
    return { uri, file: { uri, name: 'photo', type: 'image/jpeg' } };
  },

  openSettings: () => Linking.openSettings(),
};
