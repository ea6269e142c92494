const { readFileSync } = require("node:fs");
const path = require("node:path");
const tailwind = require("@tailwindcss/postcss");
const postcss = require("postcss");
const { compile } = require("react-native-css/compiler");

/** Compiles the classes as Metro does for a phone, so that the screens render with their real styles. */
module.exports = async () => {
  const from = path.join(__dirname, "../theme/global.css");
  const { css } = await postcss([tailwind()]).process(readFileSync(from), { from });
  process.env.PHONE_STYLES = JSON.stringify(compile(css).stylesheet());
};
