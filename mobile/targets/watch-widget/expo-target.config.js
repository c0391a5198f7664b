const createWatchConfig = require('../watch/expo-target.config');

module.exports = (config) => {
  const { displayName, bundleIdentifier, deploymentTarget, entitlements } =
    createWatchConfig(config);
  return {
    type: 'watch-widget',
    name: 'TroFareComplications',
    displayName,
    // An extension's identifier must start with the identifier of the app that embeds it.
    bundleIdentifier: `${bundleIdentifier}.widget`,
    deploymentTarget,
    entitlements,
  };
};
