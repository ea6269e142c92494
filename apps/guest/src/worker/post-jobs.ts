export const postJobs = {
  async post(url: string, body: Uint8Array<ArrayBuffer>): Promise<number> {
    return (await fetch(url, { method: "POST", body })).status;
  },
};
