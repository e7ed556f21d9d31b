const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares background fetch, which the app never uses. App Review refuses unused modes. */
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return plist;
  });
