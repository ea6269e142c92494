import { and, count, desc, eq, inArray, or, sql } from "drizzle-orm";
import type { ItemKind, Page } from "../api/transfers";
import type { Database } from "../ports/platform";
import { receivedFiles } from "../storage/schema";
import { mimeTypeOf } from "../transfer/mime-type";

import { foldText } from "../util/fold-text";
import type { FileListing, FileQuery, LibraryFile } from "./api";

export type FileRow = typeof receivedFiles.$inferSelect;

/** What people type to mean a group. The first three letters are enough. */
const KIND_WORDS: [ItemKind, string[]][] = [
  ["photo", ["photos", "pictures", "images"]],
  ["video", ["videos", "movies"]],
  ["document", ["documents"]],
  ["archive", ["archives"]],
  ["text", ["texts", "messages"]],
  ["other", ["others"]],
];
const SHORTEST_KIND_WORD = 3;
/** Keeps a pasted page within SQLite's limit on the size of a query. */
const MAX_SEARCH_WORDS = 64;

export function listFiles(database: Database, query: FileQuery, page: Page): FileListing {
  const words = foldText(query.search ?? "").match(/\S+/g) ?? [];
  const matches = and(
    eq(receivedFiles.isPrivate, query.isPrivate ?? false),
    ...words.slice(0, MAX_SEARCH_WORDS).map(matchesWord),
  );
  const counts = { photo: 0, video: 0, document: 0, archive: 0, text: 0, other: 0 };
  const groups = database
    .select({ kind: receivedFiles.kind, size: count() })
    .from(receivedFiles)
    .where(matches)
    .groupBy(receivedFiles.kind)
    .all();
  for (const { kind, size } of groups) counts[kind] = size;
  if (groups.length === 0) return { files: [], counts };

  const rows = database
    .select()
    .from(receivedFiles)
    .where(and(matches, query.kind && eq(receivedFiles.kind, query.kind)))
    .orderBy(desc(receivedFiles.receivedAt), desc(sql`rowid`))
    .limit(page.limit)
    .offset(page.offset)
    .all();
  return { files: rows.map(describeFile), counts };
}

function matchesWord(word: string) {
  const kinds = KIND_WORDS.filter(
    ([, names]) => word.length >= SHORTEST_KIND_WORD && names.some((name) => name.startsWith(word)),
  ).map(([kind]) => kind);
  return or(inArray(receivedFiles.kind, kinds), sql`instr(${receivedFiles.searchText}, ${word})`);
}

export function describeFile(row: FileRow): LibraryFile {
  const { transferId, searchText, stillId, localUri, ...shown } = row;
  return {
    ...shown,
    uri: localUri,
    mimeType: mimeTypeOf(row.name),
  };
}
