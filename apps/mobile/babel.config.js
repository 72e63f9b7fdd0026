module.exports = {
  presets: [
    [
      "babel-preset-expo",
      // Metro's inline requires leave default imports eager, which is all of React Native for Web.
      { web: { disableImportExportTransform: false, lazyImports: () => true } },
    ],
  ],
};
