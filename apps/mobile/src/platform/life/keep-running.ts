import { ignore } from "@dfs/core/util/ignore";
import { i18n } from "@lingui/core";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { Video } from "react-native-compressor";
import notifee, { AndroidForegroundServiceType, AndroidImportance } from "react-native-notify-kit";
import type { Notice } from "./activity";

/** Keeps the app running while the user looks away, as far as the system allows. */
export interface Keeper {
  /** Only while the app is visible. Called again on each return to it. */
  start(notice: Notice): Promise<void>;
  update(notice: Notice): Promise<void>;
  stop(): Promise<void>;
}

const ID = "transfers";

/** A wake lock on Android, and on iOS half a minute of background time. The system may end either. */
let isAwake = false;

async function letSleep() {
  if (!isAwake) return;
  isAwake = false;
  await Video.deactivateBackgroundTask().catch(ignore);
}

async function stayAwake() {
  await letSleep();
  await Video.activateBackgroundTask();
  isAwake = true;
}

/** Android reads a notification's text as HTML. */
const asText = (text: string) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

async function show({ title, body, percent }: Notice) {
  await notifee.displayNotification({
    id: ID,
    title: asText(title),
    body: asText(body),
    android: {
      channelId: ID,
      asForegroundService: true,
      // Android limits the type `dataSync` to six hours a day.
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
      smallIcon: "notification_icon",
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: "default" },
      ...(percent !== undefined && { progress: { max: 100, current: percent } }),
    },
  });
}

function createForegroundService(): Keeper {
  let task = Promise.resolve();
  let endTask: (() => void) | undefined;
  let hasAsked = false;
  // JavaScript timers run in the background for as long as this task does.
  notifee.registerForegroundService(() => task);
  notifee.onBackgroundEvent(async () => {});

  return {
    async start(notice) {
      if (!endTask) {
        task = new Promise((resolve) => {
          endTask = resolve;
        });
      }
      await notifee.createChannel({
        id: ID,
        name: i18n._("Transfers"),
        importance: AndroidImportance.LOW,
      });
      await show(notice);
      await stayAwake();
      // A refusal only hides the notification, so nothing waits for the answer.
      if (!hasAsked) void notifee.requestPermission().catch(ignore);
      hasAsked = true;
    },
    update: show,
    async stop() {
      await letSleep();
      await notifee.stopForegroundService();
      endTask?.();
      endTask = undefined;
    },
  };
}

/** iOS suspends a hidden app, so the screen must not lock by itself. */
const screenKeeper: Keeper = {
  async start() {
    await activateKeepAwakeAsync(ID);
    await stayAwake();
  },
  async update() {},
  async stop() {
    await deactivateKeepAwake(ID);
    await letSleep();
  },
};

export const createKeeper = (): Keeper =>
  Platform.OS === "android" ? createForegroundService() : screenKeeper;
