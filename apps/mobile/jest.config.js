const shippedAsModules =
  "react-native|@react-native|expo|@expo|standard-navigation|tamagui|@tamagui|lucide-react-native|@shopify/flash-list|@reduxjs|react-redux|immer";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/setup.js"],
  // As Metro does. In the compiled copy, Babel cannot find the gestures' worklets.
  moduleNameMapper: {
    "^react-native-gesture-handler$": "react-native-gesture-handler/src",
    "^react-native-gesture-handler/jest-utils$": "react-native-gesture-handler/src/jestUtils",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transform: {
    "\\.mjs$": ["babel-jest", { caller: { name: "metro", bundler: "jest", platform } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${shippedAsModules}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  // The first test of a run compiles the whole app, and further workers would each do it again.
  maxWorkers: 1,
  testTimeout: 300_000,
};
