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

// The server takes no HEIC. Android converts it to JPEG at a quality below 1, and iOS in the
// compatible mode.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.7,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const devicePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return null;
    const { uri, mimeType } = asset;
    return { uri, file: { uri, name: 'photo', type: mimeType ?? 'image/jpeg' } };
  },

  openSettings: () => Linking.openSettings(),
};
