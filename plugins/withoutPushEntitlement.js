const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the `aps-environment` entitlement that expo-notifications and expo-widgets always add.
 * Local notifications do not need it.
 *
 * Mods run in reverse order of the `plugins` array in app.json, so list this plugin first.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

module.exports = withoutPushEntitlement;
