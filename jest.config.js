// The tests' device is in Paris, whatever the host's time zone.
process.env.TZ = 'Europe/Paris';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/__tests__', '<rootDir>/app', '<rootDir>/lib'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transforms the app's modules when the cache is empty.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
};
