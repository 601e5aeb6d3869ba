// Starts the dev server, the bundler for phones and the browser preview, and stops them together.
import { resolve } from 'node:path';

import { concurrently } from 'concurrently';

const env = { EXPO_OFFLINE: '1' };

// The server runs in server/, and a relative path is meant from the current directory.
const serverArguments = process.argv
  .slice(2)
  .map((value, index, values) => (values[index - 1] === '-places-file' ? resolve(value) : value));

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
