const { getDefaultConfig } = require("expo/metro-config");
const { releaseServer } = require("./release-server");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

// Metro asks this at the start of every bundle, also of those that Xcode and Gradle order.
config.transformer.getTransformOptions = async (_entries, { dev, platform }) => {
  if (!dev && platform !== "web" && !releaseServer()) {
    throw new Error(
      "A release build needs its server. Put EXPO_PUBLIC_SERVER_URL=https://… in apps/mobile/.env.",
    );
  }
  // A module runs when it is first used, and not at the start because some screen imports it.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = config;
