import { handset, recorded } from "../handset";

type Task = (data: { notification: object }) => Promise<void>;

const tasks = new Map<string, () => Task>();

export function registerHeadlessTask(name: string, provide: () => Task) {
  tasks.set(name, provide);
}

export const foregroundService = {
  running: false,
  /** JavaScript timers run in the background only while a headless task does. */
  keepsTimers: false,
};

/** react-native-notify-kit's native half. */
export const notifications = {
  getConstants: () => ({ ANDROID_API_LEVEL: handset.apiLevel }),
  createChannel: recorded("createChannel"),

  async requestPermission() {
    await recorded("requestPermission")("android.permission.POST_NOTIFICATIONS");
    return { authorizationStatus: handset.grantsPermissions ? 1 : 0, android: {} };
  },

  async displayNotification(notification: { android: { asForegroundService: boolean } }) {
    const starts = notification.android.asForegroundService && !foregroundService.running;
    if (starts && handset.appState !== "active") {
      throw new Error("ForegroundServiceStartNotAllowedException");
    }
    await recorded("displayNotification")(notification);
    if (!starts) return;
    Object.assign(foregroundService, { running: true, keepsTimers: true });
    const task = tasks.get("app.notifee.foreground-service-headless-task")?.();
    if (!task) throw new Error("No task is registered for the foreground service");
    // The task starts a moment after the service.
    setImmediate(() =>
      task({ notification }).then(() => {
        Object.assign(foregroundService, { running: false, keepsTimers: false });
      }),
    );
  },

  async stopForegroundService() {
    foregroundService.running = false;
  },
};
