// Starts the dev server, the bundler for phones and the browser preview, and stops them together.
import { concurrently } from 'concurrently';

import { serverArguments } from './serverArguments.mjs';

const env = { EXPO_OFFLINE: '1' };

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev {@}' },
    { name: 'preview', command: 'expo start dev/preview --port 8082', env },
    // Raw mode gives Expo the terminal, for its QR code and key commands.
    { name: 'phone', command: 'expo start dev/phone --dev-client --port 8081', env, raw: true },
  ],
  { killOthersOn: ['success', 'failure'], additionalArguments: serverArguments },
);

result.catch(() => {
  process.exitCode = 1;
});
