import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPicker } from '@/lib/services/photoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///photo.jpg' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test("a photo becomes the file reference that React Native's FormData uploads", async () => {
  const { file } = await devicePhotoPicker.pickPhoto('camera');
  expect(file).toEqual({ uri: 'file:///photo.jpg', name: 'photo', type: 'image/jpeg' });
});

test('a cancelled picker gives null', async () => {
  expect(await devicePhotoPicker.pickPhoto('library')).toBeNull();
});

test('the library is asked to convert HEIC', async () => {
  await devicePhotoPicker.pickPhoto('library');

  const [options] = launchImageLibraryAsync.mock.lastCall;
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});
