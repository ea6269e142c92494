/** The bundle of `worker/main.ts`, put here by `build.js`. */
declare const WORKER_SOURCE: string;

/** Chromium's old file system, the only one on an insecure page. */
interface WritableFileEntry {
  createWriter(
    done: (writer: {
      error: DOMException | null;
      onwriteend(): void;
      truncate(size: number): void;
    }) => void,
    fail: () => void,
  ): void;
  remove(done: () => void, fail: () => void): void;
}

interface Window {
  webkitRequestFileSystem?(
    temporary: 0,
    size: number,
    done: (system: {
      root: {
        getFile(
          name: string,
          options: { create: boolean },
          done: (file: WritableFileEntry) => void,
          fail: () => void,
        ): void;
      };
    }) => void,
    fail: () => void,
  ): void;
}
