const APP_GROUPS_ENTITLEMENT = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'DoorWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // The first version with interactive widgets.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_ENTITLEMENT]: config.ios.entitlements[APP_GROUPS_ENTITLEMENT] },
  images: { logo: '../../assets/widget-logo.png' },
});
