const { formatter } = require("@lingui/format-po");

module.exports = {
  sourceLocale: "en",
  locales: ["en"],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: [
    {
      path: "<rootDir>/src/i18n/{locale}",
      include: ["<rootDir>/src", "<rootDir>/../../packages/view/src"],
      exclude: ["**/*.{test,spec,d}.*"],
    },
  ],
};
