import { transfer } from "comlink";

export const postJobs = {
  /**
   * Returns the body, so that its buffer can be used again. A Blob would cost Chromium twice the
   * time, and fail once its store of Blobs is full.
   */
  async post(url: string, body: Uint8Array<ArrayBuffer>) {
    const { status } = await fetch(url, { method: "POST", body });
    return transfer({ status, body }, [body.buffer]);
  },
};
