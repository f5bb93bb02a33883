const { WATCH_COLORS } = require('../colors');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'AmblelineWatch',
  displayName: 'Ambleline',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  images: { logo: { '2x': '../../assets/images/logo.png' } },
  colors: { $accent: WATCH_COLORS.brandText, ...WATCH_COLORS },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
