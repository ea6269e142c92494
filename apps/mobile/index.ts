// First, because the window takes its token out of the address before the router reads it.
import "./src/platform/connect-app";
import "./src/i18n/i18n";
import "expo-router/entry";
