import type { FilePick, Pick } from "@dfs/core/api/drafts";
import { Failure } from "@dfs/core/failure";
import { useLinkingURL } from "expo-linking";
import { getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import * as v from "valibot";
import { removeIfThere } from "./ports/uris";

/** Any page can open a `dfs://` link, and iOS's half crashes on one that names no kind of share. */
const FROM_EXTENSION = /^dfs:\/\/dataUrl=[^#]+#(media|file|weburl|text)$/;

const text = v.nullish(v.string());
const SharedFile = v.object({
  fileName: text,
  path: text,
  contentUri: text,
  thumbnail: text,
});
/** As the native halves send it. Android puts a stray pair into a list of one file. */
const Shared = v.object({
  text,
  weburls: v.nullish(v.array(v.object({ url: v.string() })), []),
  files: v.nullish(v.array(v.fallback(SharedFile, {})), []),
});

function picksIn(value: unknown): Pick[] {
  const shared = v.parse(Shared, typeof value === "string" ? JSON.parse(value) : value);
  const texts = [shared.text, ...shared.weburls.map(({ url }) => url)];
  for (const { thumbnail } of shared.files) if (thumbnail) removeIfThere(thumbnail);
  return [
    ...texts.flatMap((words) => (words ? [{ text: words }] : [])),
    ...shared.files.flatMap(pickOf),
  ];
}

function pickOf({ fileName, path, contentUri }: v.InferOutput<typeof SharedFile>): FilePick[] {
  const uri = contentUri ?? path;
  if (!uri) return [];
  // iOS hands over a copy in the app's group container.
  return [{ uri, name: fileName ?? uri.slice(uri.lastIndexOf("/") + 1), temporary: !contentUri }];
}

/**
 * Reports what other apps share with this one, including the share that started it. The library's
 * own hook is not used: it keeps only the first link.
 */
export function useShareSheet(
  onShared: (picks: Pick[]) => void,
  onError: (error: unknown) => void,
): void {
  const url = useLinkingURL();
  const fail = useEffectEvent(onError);
  const receive = useEffectEvent(({ value }: { value: unknown }) => {
    ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    try {
      const picks = picksIn(value);
      if (picks.length === 0) throw new Failure("nothing-to-send");
      onShared(picks);
    } catch (error) {
      onError(error);
    }
  });

  useEffect(() => {
    const subscriptions = [
      ShareIntentModule?.addListener("onChange", receive),
      ShareIntentModule?.addListener("onError", () => fail(new Failure("source-unreadable"))),
    ];
    return () => {
      for (const subscription of subscriptions) subscription?.remove();
    };
  }, []);

  useEffect(() => {
    // Android keeps only the share that started the app for this call, and sends later ones itself.
    const waiting = Platform.OS === "android" ? "" : url && FROM_EXTENSION.test(url) ? url : null;
    if (waiting !== null) Promise.resolve(ShareIntentModule?.getShareIntent(waiting)).catch(fail);
  }, [url]);
}
