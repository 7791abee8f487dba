const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function assertServerUrlIsSet(config) {
  const { serverUrl } = config.extra;
  if (!serverUrl?.startsWith('https://'))
    throw new Error(`SERVER_URL must be an https:// origin, but is ${serverUrl}. See app/.env.example.`);
  return config;
}

/** Fails `expo prebuild` without the setting. A web build, which uses its own origin, runs neither check. */
module.exports = function withRequiredServerUrl(config) {
  return withInfoPlist(withAndroidManifest(config, assertServerUrlIsSet), assertServerUrlIsSet);
};
