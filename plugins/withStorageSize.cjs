const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android unless told otherwise. Android's backup takes up to 25.
const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '20' };

module.exports = (config) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: [...mod.modResults.filter(({ key }) => key !== SIZE.key), SIZE],
  }));
