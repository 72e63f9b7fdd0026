const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

// A module runs when it is first used, and not at the start because some screen imports it.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Libraries' index files bring in parts that the app never draws, since it has its own lists,
// controls and headers. Take a name off its list before you use it.
const unusedParts = {
  web: [
    /react-native-web\/dist\/exports\/(FlatList|SectionList|VirtualizedList|CheckBox|Picker|ProgressBar|Switch|TouchableHighlight|ImageBackground)\//,
    /expo-router\/build\/react-navigation\/(bottom-tabs|elements|native-stack)\//,
    /expo-router\/build\/(layouts\/(stack-utils|experimental-stack|Tabs)|standard-navigation|views\/Sitemap)/,
    /react-native-screens\/lib\/module\/components\//,
  ],
  // Behind Expo Router's Stack.Toolbar.
  android: [/@expo\/ui\/src\/jetpack-compose\/index\.ts$/],
};
const onlyRunInDevelopment = /react-native-reanimated\/scripts\/validate-worklets-version\.js$/;

// Whatever the index of React Native for Web names is in the first download. The few screens that
// need these import them by their own paths, which Babel writes.
const notFromIndex = /\/exports\/(Animated|Image|Modal|PanResponder|TextInput|Touchable\w*)$/;

const sourceFile = (path) => ({ type: "sourceFile", filePath: require.resolve(path) });
const leftOut = sourceFile("./src/left-out.ts");
const slashed = (path = "") => path.replaceAll("\\", "/");

/** Lighter or better parts for a browser. */
function resolveForWeb(context, name) {
  const origin = slashed(context.originModulePath);
  if (origin.endsWith("react-native-web/dist/index.js") && notFromIndex.test(name)) return leftOut;
  // Expo Router has no setting for what shows while a route's code downloads.
  if (name === "./views/SuspenseFallback") return sourceFile("./src/shell/loading-screen.tsx");
  // The same icons as plain SVG.
  const icon = name.replace(
    /^lucide-react-native\/icons\/(.+)/,
    "lucide-react/dist/esm/icons/$1.mjs",
  );
  return context.resolveRequest(context, icon, "web");
}

config.resolver.resolveRequest = (context, name, platform) => {
  const found =
    platform === "web"
      ? resolveForWeb(context, name)
      : context.resolveRequest(context, name, platform);
  const path = slashed(found.filePath);
  const unused =
    unusedParts[platform]?.some((pattern) => pattern.test(path)) ||
    (context.dev === false && onlyRunInDevelopment.test(path));
  return unused ? leftOut : found;
};

module.exports = config;
