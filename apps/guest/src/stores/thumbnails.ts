import type { RoomClient } from "@dfs/core/hosting/member/client-types";
import { ignore } from "@dfs/core/util/ignore";
import pLimit from "p-limit";

const REQUESTS_AT_ONCE = 6;

/** Fetches each thumbnail once, and only while its tile is still in sight. */
export class ThumbnailStore {
  private readonly urls = new Map<string, string | null>();
  private readonly limit = pLimit(REQUESTS_AT_ONCE);

  constructor(private readonly client: RoomClient) {}

  known(dropId: string, index: number): string | null | undefined {
    return this.urls.get(`${dropId}/${index}`);
  }

  load(dropId: string, index: number, isWanted: () => boolean): Promise<string | null | undefined> {
    return this.limit(async () => {
      if (this.known(dropId, index) === undefined && isWanted()) {
        const jpeg = await this.client.thumbnail(dropId, index).catch(ignore);
        if (jpeg !== undefined) this.urls.set(`${dropId}/${index}`, jpeg && toUrl(jpeg));
      }
      return this.known(dropId, index);
    });
  }
}

function toUrl(jpeg: Uint8Array): string {
  return URL.createObjectURL(new Blob([jpeg.slice()], { type: "image/jpeg" }));
}
