// All that the tests reach inside the bundle.
export { i18n } from "@lingui/core";
export { connectApp, repairApp } from "../../src/platform/connect-app";
export { followAppLife } from "../../src/platform/life/app-life";
export { closeDatabase } from "../../src/platform/ports/database";
export { mediaTools, thumbnail } from "../../src/platform/ports/media-tools";
export { createPhonePlatform } from "../../src/platform/ports/phone-platform";
export { resolvePath, resolveUri } from "../../src/platform/ports/uris";
export { keepPickedCopy } from "../../src/platform/ports/working-copies";
export { deviceEvents, handset } from "../handset";
export { contentUriOf } from "../native/documents";
export { foregroundService } from "../native/notifications";
export { liveStatements } from "../native/sqlite";
export { reclaimSockets, stopTcpThread } from "../native/tcp-sockets";
