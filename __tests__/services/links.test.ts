import { Platform, Share } from 'react-native';

import { deviceLinks } from '@/lib/services/links';

test('the link is in the field that the share sheet of the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://sumac.example/p/abc';
  await deviceLinks.shareLink({ title: 'Maison Zaatar', url });

  expect(share.mock.calls[0][0]).toMatchObject(
    Platform.select({ ios: { url }, android: { message: url } }),
  );
});
