const path = require("node:path");
const resolveForReanimated = require("react-native-reanimated/jest/resolver");

const source = path.join(__dirname, "..");

/** As under Metro, the app's `react-native` is the one whose components take a `className`. */
module.exports = (request, options) => {
  const isStyled =
    /(^|node_modules\/)react-native\/?$/.test(request) && options.basedir.startsWith(source);
  return resolveForReanimated(isStyled ? "react-native-css/components" : request, options);
};
