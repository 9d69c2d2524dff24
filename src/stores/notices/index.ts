import type { TFunction } from "i18next";
import { create } from "zustand";

/** A function, so that a notice raised before the language is known, or left up, follows it. */
export type Words = (t: TFunction) => string;

interface NoticeOptions {
  /** A button in the notice, such as Undo. Pressing it also dismisses the notice. */
  action?: { label: Words; onPress: () => void };
  /** Notices with the same topic replace each other, and `withdrawNotice` takes one back. */
  topic?: string;
}

export interface Notice extends NoticeOptions {
  /** A later notice has a higher id. */
  id: number;
  words: Words;
  /** An error stays until it is dismissed. */
  tone: "info" | "error";
}

export const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }));

let lastId = 0;

export function lastNoticeId(): number {
  return lastId;
}

/** Shows a message on the open screen. An error that is still up keeps its id, and so is not news. */
export function announce(
  words: Words,
  tone: Notice["tone"] = "info",
  options: NoticeOptions = {},
): void {
  const { notices } = useNotices.getState();
  const earlier = notices.find(({ topic }) => topic !== undefined && topic === options.topic);
  const id = earlier?.tone === "error" && tone === "error" ? earlier.id : ++lastId;
  const others = notices.filter((notice) => notice !== earlier);
  const all = [...others, { id, words, tone, ...options }];
  useNotices.setState({ notices: all.sort((a, b) => a.id - b.id) });
}

export function dismissNotices(dismissed: Notice[]): void {
  if (dismissed.length === 0) return;
  useNotices.setState(({ notices }) => ({
    notices: notices.filter((notice) => !dismissed.includes(notice)),
  }));
}

export function withdrawNotice(topic: string): void {
  dismissNotices(useNotices.getState().notices.filter((notice) => notice.topic === topic));
}
