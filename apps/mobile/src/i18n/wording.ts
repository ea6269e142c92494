import { type FailureCode, toFailure } from "@dfs/core/failure";
import { safeText } from "@dfs/core/util/safe-text";
import { formatSize } from "@dfs/view/format";
import { FAILURE_WORDING, type Wording } from "@dfs/view/wording";
import { i18n } from "@lingui/core";
import { plural } from "@lingui/core/macro";

/** Translates a string of `@dfs/view`, whose English text is its id. */
export function translate(text: string): string {
  return i18n._(text);
}

export function describeFailure(code: FailureCode, detail?: string | null): Wording {
  const title = translate(FAILURE_WORDING[code].title);
  return {
    title: detail ? `${title}: ${safeText(detail)}` : title,
    next: translate(FAILURE_WORDING[code].next),
  };
}

export function describeError(error: unknown): Wording {
  const { code, detail } = toFailure(error);
  return describeFailure(code, detail);
}

/** For the line under a field. */
export function errorSentence(error: unknown): string {
  const { title, next } = describeError(error);
  return `${title}. ${next}`;
}

export function countItems(count: number): string {
  return plural(count, { one: "# item", other: "# items" });
}

/** `3 items · 12.4 MB` */
export function describeLoad(count: number, bytes: number): string {
  return `${countItems(count)} · ${formatSize(bytes)}`;
}
