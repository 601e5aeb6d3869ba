const { env } = require('node:process');

const RELEASE_PROFILES = ['preview', 'production'];

/** Returns the environment variable `name`, which a release build cannot do without. */
function readReleaseSetting(name) {
  const profile = env.EAS_BUILD_PROFILE;
  const value = env[name];
  if (!value && RELEASE_PROFILES.includes(profile)) {
    throw new Error(`${name} is not set, and the ${profile} profile requires it`);
  }
  return value;
}

/** Returns the platform settings that open `<SERVER_URL>/p/<placeId>` in the app. */
function getLinkSettings({ ios, android }) {
  const serverUrl = env.SERVER_URL;
  if (!serverUrl) return {};
  if (!/^https:\/\/[^/?#\s]+\/?$/i.test(serverUrl)) {
    throw new Error(`SERVER_URL must be an HTTPS origin without a path, got "${serverUrl}"`);
  }
  const { hostname } = new URL(serverUrl);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/p/' }],
  };

  return {
    ios: { ...ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...android, intentFilters: [intentFilter] },
  };
}

/** Adds the settings that come from the environment to app.json. See .env.example. */
module.exports = ({ config }) => ({
  ...config,
  ...getLinkSettings(config),
  plugins: [
    ...config.plugins,
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: readReleaseSetting('GOOGLE_MAPS_ANDROID_API_KEY'),
        iosGoogleMapsApiKey: readReleaseSetting('GOOGLE_MAPS_IOS_API_KEY'),
      },
    ],
  ],
  extra: {
    ...config.extra,
    serverUrl: readReleaseSetting('SERVER_URL'),
    clientIds: {
      apple: readReleaseSetting('APPLE_CLIENT_ID'),
      google: readReleaseSetting('GOOGLE_CLIENT_ID'),
    },
  },
});
