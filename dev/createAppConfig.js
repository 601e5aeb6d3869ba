const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

/** Returns the Expo config of a dev entry point that runs on `platforms`. */
module.exports = (platforms) => ({ name, slug, scheme, version, userInterfaceStyle, platforms });
