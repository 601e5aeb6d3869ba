import { env } from 'node:process';

import createAppConfig from '@/app.config';
import appJson from '@/app.json';

jest.mock('node:process', () => ({ env: {} }));

function buildConfig(serverUrl) {
  env.SERVER_URL = serverUrl;
  return createAppConfig({ config: appJson.expo });
}

test("iOS is associated with the server's domain", () => {
  expect(buildConfig('https://Sumac.example/').ios).toMatchObject({
    bundleIdentifier: 'app.sumac',
    associatedDomains: ['applinks:sumac.example'],
  });
});

test("Android verifies and opens only the server's place links", () => {
  expect(buildConfig('https://sumac.example').android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: 'https', host: 'sumac.example', pathPrefix: '/p/' }] },
  ]);
});

test('a development build without SERVER_URL claims no domain', () => {
  expect(buildConfig('').ios.associatedDomains).toBeUndefined();
});

test.each(['sumac.example', 'http://sumac.example', 'https://sumac.example/api'])(
  'SERVER_URL %s is refused, because its links could not open the app',
  (serverUrl) => {
    expect(() => buildConfig(serverUrl)).toThrow(`HTTPS origin without a path, got "${serverUrl}"`);
  },
);
