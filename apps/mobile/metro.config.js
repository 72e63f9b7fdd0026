const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, and not at the start because some screen imports it.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Libraries' index files bring in parts that the app never draws, since it has its own lists,
// controls and headers. Take a name off its list before you use it.
const unusedParts = {
  web: [
    /react-native-web\/dist\/exports\/(FlatList|SectionList|VirtualizedList|CheckBox|Picker|ProgressBar|Switch|TouchableHighlight|ImageBackground)\//,
    /expo-router\/build\/.*\/(Header|HeaderSearchBar|HeaderBackButton|BottomTabItem|Button|Badge|Sitemap)\.js$/,
  ],
  // Behind Expo Router's Stack.Toolbar.
  android: [/@expo\/ui\/src\/jetpack-compose\/index\.ts$/],
};
const onlyRunInDevelopment = /react-native-reanimated\/scripts\/validate-worklets-version\.js$/;

const leftOut = { type: "sourceFile", filePath: require.resolve("./src/left-out.ts") };

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  const path = found.filePath?.replaceAll("\\", "/") ?? "";
  const unused =
    unusedParts[platform]?.some((pattern) => pattern.test(path)) ||
    (context.dev === false && onlyRunInDevelopment.test(path));
  return unused ? leftOut : found;
};

module.exports = config;
