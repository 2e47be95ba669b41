const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// A controller's D-pad changes Android's `navigation`. An activity that does not claim the change is restarted.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const claimed = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...claimed].join('|');
    return mod;
  });
