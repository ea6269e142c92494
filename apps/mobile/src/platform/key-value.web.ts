import { windowClient } from "./window.web";

/** The browser's own storage would be lost whenever the window gets another port. */
export const keyValue = windowClient.api.preferences;
