import { useEffect, useMemo, useState } from "react";
import { adviseCapo, type CapoAdvice, type UsedChord } from "@/lib/fingering/adviseCapo";
import { useSettings } from "@/stores/settings";

/** A usual song is rated within this time, and its sheet then opens complete. */
const OPENING_MS = 100;
/** After that, the longest that the rating keeps a tap or a frame waiting. */
const SLICE_MS = 8;

type Rating = ReturnType<typeof adviseCapo>;

/** Null if the time runs out first. */
function workOn(rating: Rating, milliseconds: number): CapoAdvice[] | null {
  const until = performance.now() + milliseconds;
  let step = rating.next();
  while (!step.done && performance.now() < until) step = rating.next();
  return step.done ? step.value : null;
}

/** Each fret's rating. It is empty while a song with many chords is rated between frames. */
export function useCapoAdvice(chords: UsedChord[]): CapoAdvice[] {
  const instrument = useSettings((settings) => settings.instrument);
  const { rating, atOnce } = useMemo(() => {
    const started = adviseCapo(chords, instrument);
    return { rating: started, atOnce: workOn(started, OPENING_MS) };
  }, [chords, instrument]);
  const [later, setLater] = useState<{ rating: Rating; advice: CapoAdvice[] } | null>(null);
  useEffect(() => {
    if (atOnce) return undefined;
    let timer = setTimeout(function work() {
      const advice = workOn(rating, SLICE_MS);
      if (advice) setLater({ rating, advice });
      else timer = setTimeout(work);
    });
    return () => clearTimeout(timer);
  }, [rating, atOnce]);
  return atOnce ?? (later?.rating === rating ? later.advice : []);
}
