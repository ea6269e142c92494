/// <reference lib="dom" />
import Axe from "axe-core";
import type { Guest } from "./guest.ts";
import type { Lab } from "./lab.ts";
import { exec } from "./machine.ts";

/** Inside the page, once its source has run there. */
declare const axe: typeof Axe;

/** Unpacks with Info-ZIP, which also checks each entry's CRC. Returns the folder. */
export function unzip(lab: Lab, zip: string): string {
  const folder = lab.folder();
  exec(["env", "LC_ALL=C.UTF-8", "unzip", "-q", zip, "-d", folder]);
  return folder;
}

/** What the next page at this address could read: its size, and the start of every value. */
export async function storedBytes({ page }: Guest): Promise<{ length: number; sample: Buffer }> {
  const { length, bytes, text } = await page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) =>
        request.addEventListener("success", () => resolve(request.result)),
      );
    const text = JSON.stringify([sessionStorage, localStorage]);
    const found = { length: 0, bytes: [] as number[], text };
    for (const { name = "" } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const records = await result(database.transaction(store).objectStore(store).getAll());
        for (const value of records.flatMap((record) => Object.values<BlobPart>(record))) {
          const blob = new Blob([value]);
          found.length += blob.size;
          const start = await blob
            .slice(0, 256)
            .arrayBuffer()
            .catch(() => new ArrayBuffer(0));
          found.bytes.push(...new Uint8Array(start));
        }
      }
      database.close();
    }
    return found;
  });
  return { length, sample: Buffer.concat([Buffer.from(bytes), Buffer.from(text)]) };
}

/** What axe objects to, any control under 44 px, and anything that scrolls sideways. */
export async function accessFaults({ page }: Guest): Promise<string[]> {
  await page.evaluate(Axe.source);
  return page.evaluate(async () => {
    const { violations } = await axe.run();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    for (const control of document.querySelectorAll("button, .switch, .field")) {
      const { width, height } = control.getBoundingClientRect();
      if (width > 0 && Math.min(width, height) < 43.9) faults.push(`small: ${control.outerHTML}`);
    }
    for (const pane of document.querySelectorAll("html, main, aside, header, .sheet-body")) {
      if (pane.scrollWidth > pane.clientWidth) faults.push(`too wide: ${pane.className}`);
    }
    return faults;
  });
}
