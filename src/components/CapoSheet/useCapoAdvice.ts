import { useEffect, useMemo, useState } from "react";
import { rateBetweenFrames, rateFor } from "@/actions/rateFrets";
import {
  adviseCapo,
  type CapoAdvice,
  type FretRating,
  type UsedChord,
} from "@/lib/fingering/adviseCapo";
import { useSettings } from "@/stores/settings";

/**
 * Each fret's rating. The first render waits up to `waitMs` for it. After that it is empty while the
 * frets are rated between frames.
 */
export function useCapoAdvice(chords: UsedChord[], waitMs = 8): CapoAdvice[] {
  const instrument = useSettings((settings) => settings.instrument);
  const { rating, atOnce } = useMemo(() => {
    const started = adviseCapo(chords, instrument);
    return { rating: started, atOnce: rateFor(started, waitMs) };
  }, [chords, instrument, waitMs]);
  const [later, setLater] = useState<{ rating: FretRating; advice: CapoAdvice[] } | null>(null);
  useEffect(
    () =>
      atOnce ? undefined : rateBetweenFrames(rating, (advice) => setLater({ rating, advice })),
    [rating, atOnce],
  );
  return atOnce ?? (later?.rating === rating ? later.advice : []);
}
