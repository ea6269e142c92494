module.exports = {
  presets: ["babel-preset-expo"],
  // Source strings stay in the bundle, so one that the catalogue lacks still reads as English.
  plugins: [["@lingui/babel-plugin-lingui-macro", { descriptorFields: "message" }]],
};
