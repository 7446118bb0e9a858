const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default of 6 MB is too small for a studio's replica. */
const DATABASE_SIZE_MB = '200';

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
};
