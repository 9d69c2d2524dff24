import type { SongbookHolder } from "./songbookLock.types";

const NAME = "songbook";
/** A page that is being reloaded may still hold the lock when its successor asks. */
const RELOAD_MS = 1000;
/** A tab that has not answered by then is asleep, and it saved when it was hidden. */
const ANSWER_MS = 3000;

type Message = "asked" | "saving" | "unsaved";

const otherTabs = new BroadcastChannel(NAME);

function tell(message: Message): void {
  otherTabs.postMessage(message);
}

function listen(hear: (message: Message) => unknown): void {
  otherTabs.onmessage = ({ data }) => hear(data);
}

/** Resolves to a function that lets the lock go, or to null if it was not granted. */
function requestLock(options: LockOptions, onStolen?: () => void): Promise<(() => void) | null> {
  return new Promise((settle) => {
    let granted = false;
    navigator.locks
      .request(NAME, options, (lock) => {
        granted = lock !== null;
        return granted ? new Promise<void>((release) => settle(release)) : settle(null);
      })
      .catch(() => (granted ? onStolen?.() : settle(null)));
  });
}

/** Makes this tab the only one that reads and writes the songbook. False if another tab is. */
export async function claimSongbook({
  stopSaving,
  abandonSaving,
  onLost,
}: SongbookHolder): Promise<boolean> {
  // Only a page from https or localhost has locks.
  if (!navigator.locks) return true;
  // A tab that wakes to find its lock stolen holds old songs, and must not write them.
  function onStolen(): void {
    abandonSaving();
    otherTabs.onmessage = null;
    onLost();
  }
  const release =
    (await requestLock({ ifAvailable: true }, onStolen)) ??
    (await requestLock({ signal: AbortSignal.timeout(RELOAD_MS) }, onStolen));
  if (!release) return false;
  // A page that comes back from the browser's history gave up its lock when it was left.
  addEventListener("pageshow", ({ persisted }) => persisted && location.reload());
  listen(async (message) => {
    if (message !== "asked") return;
    tell("saving");
    if (!(await stopSaving())) return tell("unsaved");
    otherTabs.onmessage = null;
    onLost();
    release();
  });
  return true;
}

/** Has the other tab save and let go, and then starts this one afresh. False if it could not save. */
export async function takeOverSongbook(): Promise<boolean> {
  const waiting = new AbortController();
  const silence = setTimeout(() => waiting.abort("asleep"), ANSWER_MS);
  listen((message) => {
    if (message === "saving") clearTimeout(silence);
    if (message === "unsaved") waiting.abort("unsaved");
  });
  tell("asked");
  await requestLock({ signal: waiting.signal });
  if (waiting.signal.reason === "unsaved") return false;
  if (waiting.signal.reason === "asleep") await requestLock({ steal: true });
  location.reload();
  return true;
}
