const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB by default. Ten years take about 16 MB, and twice that during an import. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '256' }];
    return gradle;
  });
