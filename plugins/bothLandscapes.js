const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** On Android, Expo's "landscape" is one of the two, so the cable's side could not be chosen. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    activity.$['android:screenOrientation'] = 'sensorLandscape';
    return manifest;
  });
