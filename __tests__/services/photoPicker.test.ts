import { ImageManipulator } from 'expo-image-manipulator';

import { devicePhotoPicker } from '@/lib/services/photoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: async () => ({ assets: [{ uri: 'file:///photo.heic' }] }),
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const context = { resize: jest.fn(), renderAsync: async () => ({ width, height, saveAsync }) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test("a HEIC photo becomes a JPEG that React Native's FormData uploads", async () => {
  stubImage(800, 600);
  const { file } = await devicePhotoPicker.pickPhoto('camera');

  expect(file).toEqual({ uri: 'file:///converted.jpeg', name: 'photo', type: 'image/jpeg' });
});

test.each([
  [8_160, 6_144, { width: 2_560 }],
  [6_144, 8_160, { height: 2_560 }],
])('a photo of %i by %i pixels is reduced to %j', async (width, height, expectedSize) => {
  const { resize } = stubImage(width, height);
  await devicePhotoPicker.pickPhoto('camera');

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  const { resize } = stubImage(800, 600);
  await devicePhotoPicker.pickPhoto('camera');

  expect(resize).not.toHaveBeenCalled();
});

test('a cancelled picker gives null', async () => {
  expect(await devicePhotoPicker.pickPhoto('library')).toBeNull();
});
