// Hermes has neither.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import { i18n } from "@lingui/core";
import { compileMessage } from "@lingui/message-utils/compileMessage";
import { getLocales } from "expo-localization";
import { messages } from "./en.po";

i18n.setMessagesCompiler(compileMessage);
// The words are English everywhere; numbers follow the region of an English locale.
const english = getLocales().find((locale) => locale.languageCode === "en");
i18n.loadAndActivate({ locale: "en", locales: [english?.languageTag ?? "en"], messages });
