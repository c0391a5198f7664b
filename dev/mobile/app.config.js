const baseConfig = require('@trofare/mobile/base.config');

module.exports = {
  ...baseConfig,
  platforms: [...baseConfig.platforms, 'web'],
  web: { output: 'single' },
  ios: {
    ...baseConfig.ios,
    // The dev API is cleartext HTTP on the LAN. Android's debug manifest already allows it.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: 'TroFare connects to the development server on this network.',
    },
  },
};
