/// <reference types="expo/types" />
/// <reference types="react-native-css/types" />

declare module "*.po" {
  export const messages: import("@lingui/core").Messages;
}
