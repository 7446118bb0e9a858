const { withDangerousMod } = require('expo/config-plugins');

/** Release builds on both platforms refuse cleartext HTTP. */
function assertApiUrl(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is ${apiUrl}`);
  }
  return config;
}

/** Stops `expo prebuild`, rather than the installed app. Dangerous mods run in no other command. */
module.exports = function withApiUrlCheck(config) {
  const androidConfig = withDangerousMod(config, ['android', assertApiUrl]);
  return withDangerousMod(androidConfig, ['ios', assertApiUrl]);
};
