import type { TFunction } from "i18next";
import { create } from "zustand";

export interface Notice {
  id: number;
  /** A function, so that a notice raised before the language is known, or left up, follows it. */
  words: (t: TFunction) => string;
  /** An error stays until it is dismissed. */
  tone: "info" | "error";
}

export const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }));

let lastId = 0;

/** Shows a message over whatever screen is open. */
export function announce(words: Notice["words"], tone: Notice["tone"] = "info"): void {
  const notice = { id: ++lastId, words, tone };
  useNotices.setState(({ notices }) => ({ notices: [...notices, notice] }));
}

export function dismissNotices(dismissed: Notice[]): void {
  useNotices.setState(({ notices }) => ({
    notices: notices.filter((notice) => !dismissed.includes(notice)),
  }));
}
