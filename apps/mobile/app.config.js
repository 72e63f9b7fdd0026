const linkedScreens = require("@football/domain/linked-screens");
const { withEntitlementsPlist } = require("expo/config-plugins");
const { releaseServer } = require("./release-server");

/** Has the server's links open the app. A free Apple account cannot sign an associated domain. */
function withLinks(config, host) {
  const filter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: linkedScreens.map((screen) => ({ scheme: "https", host, pathPrefix: `/${screen}/` })),
  };
  const associatedDomains =
    process.env.FREE_APPLE_ACCOUNT === "1" ? undefined : [`applinks:${host}`];
  return {
    ...config,
    ios: { ...config.ios, associatedDomains },
    android: { ...config.android, intentFilters: [filter] },
  };
}

/** expo-notifications always adds this entitlement, which notifications made on the phone do not need. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
}

// What cannot be written in app.json. Changes made here run after those of its plugins.
module.exports = ({ config }) => {
  const server = releaseServer();
  return withoutPush(server ? withLinks(config, server.hostname) : config);
};
