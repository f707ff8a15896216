const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const MAX_STORAGE_MEGABYTES = 500;

/** Raises the limit on Android's AsyncStorage database, whose default of 6 MB a few handwritten drafts can fill. */
module.exports = function withDraftStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_STORAGE_MEGABYTES),
    );
    return gradleConfig;
  });
};
