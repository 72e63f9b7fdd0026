const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, and not at the start because some screen imports it.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Libraries' index files bring these into the web build's first download, though the app has its
// own lists, controls and headers. Take a name off its list before you use it.
const unusedOnWeb = [
  /react-native-web\/dist\/exports\/(FlatList|SectionList|VirtualizedList|CheckBox|Picker|ProgressBar|Switch|TouchableHighlight|ImageBackground)\//,
  /expo-router\/build\/.*\/(Header|HeaderSearchBar|HeaderBackButton|BottomTabItem|Button|Badge|Sitemap)\.js$/,
];

const standIn = require.resolve("./src/unused-on-web.ts");

config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  const path = found.filePath?.replaceAll("\\", "/") ?? "";
  const unused = platform === "web" && unusedOnWeb.some((pattern) => pattern.test(path));
  return unused ? { type: "sourceFile", filePath: standIn } : found;
};

module.exports = config;
