import type { PhotoPicker } from '@/lib/services/photoPicker';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The browser's file dialog stands in for both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => true,

  async pickPhoto() {
    const asset = (await launchImageLibraryAsync()).assets?.[0];
    return asset?.file ? { uri: asset.uri, file: asset.file } : null;
  },

  openSettings: async () => {},
};
