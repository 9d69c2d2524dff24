import { DURATION_SEC, TEMPO_BPM, type Range } from "@/lib/model/song";
import { toHalfWidth } from "@/lib/music/characters";
import { readWrittenKey, type WrittenKey } from "@/lib/music/key";

function within(value: number, { min, max }: Range): number | null {
  return value >= min && value <= max ? value : null;
}

export function readText(value: string, { max }: Range): string | null {
  return value !== "" && value.length <= max ? value : null;
}

/** "96", "96 bpm", "♩ = 96". A metre such as 4/4 is not a tempo. */
export function readTempo(value: string): number | null {
  const [, number] = /^[^\d-]*(\d+(?:[.,]\d+)?)(?![\d/])/.exec(toHalfWidth(value)) ?? [];
  return within(Math.round(Number(number?.replace(",", "."))), TEMPO_BPM);
}

/** "268", "4:28", "1:00:00", "4m28s", "4 min". */
export function readDuration(typed: string): number | null {
  const value = toHalfWidth(typed).toLowerCase();
  const clock = /^(?:(\d+):)?(\d+):([0-5]\d)(?: ?min)?$/.exec(value);
  const units = /^()(?:(\d+) ?(?:min|m|'|分) ?)?(?:(\d+) ?(?:sec|s|"|秒)?)?$/.exec(value);
  const [, hours, minutes, seconds] = clock ?? units ?? [];
  const total = Number(hours ?? 0) * 3600 + Number(minutes ?? 0) * 60 + Number(seconds ?? 0);
  return within(total, DURATION_SEC);
}

/** "G", "[G]", "G major", "Do = G", and the first key of "G (capo 2)" or "G, A". */
export function readKeyValue(value: string): WrittenKey | null {
  const plain = value.slice(0, 60).replace(/^(?:do|1) *= *|[[\]]/gi, "");
  const first = plain.split(/[()（,;/→>]| - |-(?=[A-H](?!ur))| capo| \d| {2}/, 1)[0] ?? "";
  return readWrittenKey(first.replace(/(?:maj)?7 *$/, ""));
}
