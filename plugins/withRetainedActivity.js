const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CONFIG_CHANGES = [
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
];

/**
 * Stops Android from recreating the activity on CONFIG_CHANGES. expo-speech shuts its engine down
 * with the activity, and stays silent until the process restarts.
 */
module.exports = function withRetainedActivity(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
