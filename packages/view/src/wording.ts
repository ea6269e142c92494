import type { Skipped } from "@dfs/core/api/drafts";
import type { FailureCode } from "@dfs/core/failure";

/**
 * Plain English, shown as it is by the command and the guest page. The `i18n` comments put each
 * string into the app's Lingui catalogue with itself as its id, so they take no placeholders.
 */
export interface Wording {
  title: string;
  /** What the user can do about it. */
  next: string;
}

export const FAILURE_WORDING: Record<FailureCode, Wording> = {
  unreachable: {
    title: /* i18n */ "Devices must be on the same network",
    next: /* i18n */ "Check that both are on the same Wi-Fi with the app open, and turn off any VPN. Guest and hotel networks often keep devices apart (client isolation): then turn on a hotspot on one device and join it from the other.",
  },
  "connection-lost": {
    title: /* i18n */ "The connection was lost",
    next: /* i18n */ "Bring both devices back onto the same network and try again. What has arrived is kept.",
  },
  "update-needed": {
    title: /* i18n */ "The two devices run different versions",
    next: /* i18n */ "Update the app on both devices, then try again. They stay paired.",
  },
  "wrong-device": {
    title: /* i18n */ "Another device answered at that address",
    next: /* i18n */ "Nothing was sent to it. Open the app on the device you meant, and pick it again.",
  },
  "bad-record": {
    title: /* i18n */ "The data was changed on its way",
    next: /* i18n */ "The connection was closed and the damaged part was not saved. Try again, on another network if it keeps happening.",
  },
  "bad-message": {
    title: /* i18n */ "The other device sent something unexpected",
    next: /* i18n */ "Update the app on both devices, then try again.",
  },
  "bad-address": {
    title: /* i18n */ "That is not a device address",
    next: /* i18n */ "Type it as the other device shows it, such as 192.168.1.20:47800.",
  },
  busy: {
    title: /* i18n */ "The other device is busy",
    next: /* i18n */ "Wait until it has answered its open requests, then try again.",
  },
  "too-many-attempts": {
    title: /* i18n */ "Too many attempts",
    next: /* i18n */ "Too many codes were shown and not confirmed. Wait ten minutes, then try again.",
  },
  "codes-differ": {
    title: /* i18n */ "Codes differ",
    next: /* i18n */ "Nothing was sent, and the device is not trusted. Check that you picked the right one, then try again.",
  },
  "code-expired": {
    title: /* i18n */ "The code was not confirmed in time",
    next: /* i18n */ "Try again, and confirm the code on both devices.",
  },
  "code-interrupted": {
    title: /* i18n */ "The connection dropped before the code was confirmed",
    next: /* i18n */ "Try again to get a new code.",
  },
  declined: {
    title: /* i18n */ "Declined",
    next: /* i18n */ "Nothing was transferred. If that was a mistake, try again.",
  },
  "offer-expired": {
    title: /* i18n */ "The offer expired",
    next: /* i18n */ "It was not accepted within 60 seconds. Send it again when the receiver is ready.",
  },
  cancelled: {
    title: /* i18n */ "Cancelled",
    next: /* i18n */ "Items that had fully arrived are kept.",
  },
  replaced: {
    title: /* i18n */ "Replaced by a newer send",
    next: /* i18n */ "The same items were sent again, and that transfer took over.",
  },
  "no-space": {
    title: /* i18n */ "Not enough storage",
    next: /* i18n */ "Free some space on the receiving device, then try again.",
  },
  "write-failed": {
    title: /* i18n */ "The file could not be saved",
    next: /* i18n */ "Check that the receiving folder exists and may be written to, then try again.",
  },
  "items-failed": {
    title: /* i18n */ "Some items did not arrive",
    next: /* i18n */ "The others are complete. Try again to send the ones that failed.",
  },
  "hash-mismatch": {
    title: /* i18n */ "The file arrived damaged",
    next: /* i18n */ "It failed its check twice and was not kept. Try again.",
  },
  "source-missing": {
    title: /* i18n */ "The file is no longer there",
    next: /* i18n */ "It was moved or deleted on the sending device. Put it back or pick it again.",
  },
  "source-unreadable": {
    title: /* i18n */ "The file could not be read",
    next: /* i18n */ "Check that it may be opened on the sending device, then try again.",
  },
  "source-changed": {
    title: /* i18n */ "The file changed while it was being sent",
    next: /* i18n */ "Wait until nothing is writing to it, then send it again.",
  },
  "unsafe-path": {
    title: /* i18n */ "A name would lead outside the receiving folder",
    next: /* i18n */ "It was refused and nothing was written. Rename it and try again.",
  },
  "path-too-long": {
    title: /* i18n */ "The path is too long",
    next: /* i18n */ "Shorten its names, or choose a folder that is less deeply nested.",
  },
  "too-many-items": {
    title: /* i18n */ "Too many items at once",
    next: /* i18n */ "Send them in several parts, or zip them first.",
  },
  "text-too-long": {
    title: /* i18n */ "The text is too long",
    next: /* i18n */ "Save it as a file and send that.",
  },
  "nothing-to-send": {
    title: /* i18n */ "Nothing to send",
    next: /* i18n */ "Pick a file or a folder, or type some text.",
  },
  "bad-name": {
    title: /* i18n */ "That name cannot be used",
    next: /* i18n */ "Choose a name of 1 to 64 characters.",
  },
  "not-found": {
    title: /* i18n */ "Not found",
    next: /* i18n */ "It may have been removed. Look at the list again.",
  },
  "port-taken": {
    title: /* i18n */ "That port is in use",
    next: /* i18n */ "Choose another port, or close the program that uses it.",
  },
  "no-network": {
    title: /* i18n */ "Connect to Wi-Fi to find nearby devices",
    next: /* i18n */ "No internet is needed. A hotspot on either device works too.",
  },
  "database-damaged": {
    title: /* i18n */ "The app’s records are damaged",
    next: /* i18n */ "Your files are safe. A repair, offered when the app starts, lists them again. History starts empty, and devices need their code again.",
  },
  "database-in-use": {
    title: /* i18n */ "The app is still running somewhere else",
    next: /* i18n */ "Quit its other windows and commands, then repair again.",
  },
  "database-too-new": {
    title: /* i18n */ "The app’s records are from a newer version",
    next: /* i18n */ "Update the app. Nothing was changed.",
  },
  "identity-damaged": {
    title: /* i18n */ "This device’s key is damaged",
    next: /* i18n */ "Restore the key from a backup, or remove it to get a new one and verify your devices again.",
  },
  "bad-link": {
    title: /* i18n */ "That is not a sharing link",
    next: /* i18n */ "Scan the code again, or copy the whole link, including the part after the # sign.",
  },
  "bad-key": {
    title: /* i18n */ "This code is no longer valid",
    next: /* i18n */ "Ask the host for the current code and scan it again.",
  },
  "room-closed": {
    title: /* i18n */ "The host ended this session",
    next: /* i18n */ "Everything you saved stays on your device.",
  },
  "room-full": {
    title: /* i18n */ "The room is full",
    next: /* i18n */ "Ask the host to remove someone, then join again.",
  },
  "room-locked": {
    title: /* i18n */ "The room is not taking new members",
    next: /* i18n */ "Ask the host to allow joining, then try again.",
  },
  removed: {
    title: /* i18n */ "Removed by the host",
    next: /* i18n */ "What was already saved stays. Coming back takes the new code from the host.",
  },
  withdrawn: {
    title: /* i18n */ "This item was taken back",
    next: /* i18n */ "Ask whoever shared it to share it again.",
  },
  abandoned: {
    title: /* i18n */ "This upload was never finished",
    next: /* i18n */ "Ask whoever shared it to share it again.",
  },
  "too-big-for-browser": {
    title: /* i18n */ "Too big for this browser",
    next: /* i18n */ "Save fewer items at a time, open the page outside private browsing or in another browser, or use the app.",
  },
  "damaged-file": {
    title: /* i18n */ "The file is damaged",
    next: /* i18n */ "It is incomplete, or is not what its name says. Try another copy of it.",
  },
  "unsupported-format": {
    title: /* i18n */ "This format is not supported",
    next: /* i18n */ "Convert it to a common format first, or use it as it is.",
  },
  "wrong-password": {
    title: /* i18n */ "Wrong password",
    next: /* i18n */ "Check the password and try again.",
  },
  "wrong-passcode": {
    title: /* i18n */ "Wrong passcode",
    next: /* i18n */ "Try again. After five wrong entries there is a 30 second wait.",
  },
  locked: {
    title: /* i18n */ "The private folder is locked",
    next: /* i18n */ "Unlock it first.",
  },
  unexpected: {
    title: /* i18n */ "Something went wrong",
    next: /* i18n */ "Try again. If it keeps happening, restart the app.",
  },
};

export const SKIP_WORDING: Record<Skipped["reason"], Wording> = {
  "link-or-special": {
    title: /* i18n */ "Links and special files are not sent",
    next: /* i18n */ "To send what a link points to, pick that itself.",
  },
  unreadable: {
    title: /* i18n */ "It could not be read",
    next: /* i18n */ "Check that it may be opened, then send it again.",
  },
  "path-too-long": FAILURE_WORDING["path-too-long"],
};
