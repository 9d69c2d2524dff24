import { useEffect, useState } from "react";
import { adviseCapo, type CapoAdvice, type UsedChord } from "@/lib/fingering/adviseCapo";
import { useSettings } from "@/stores/settings";

/** The longest that rating the frets keeps a tap or a frame waiting. */
const SLICE_MS = 8;

/** Each fret's rating, worked out between frames. Empty until it is ready. */
export function useCapoAdvice(chords: UsedChord[]): CapoAdvice[] {
  const instrument = useSettings((settings) => settings.instrument);
  const [rated, setRated] = useState<{ chords: UsedChord[]; advice: CapoAdvice[] } | null>(null);
  useEffect(() => {
    const rating = adviseCapo(chords, instrument);
    let timer = setTimeout(function work() {
      const until = performance.now() + SLICE_MS;
      let step = rating.next();
      while (!step.done && performance.now() < until) step = rating.next();
      if (step.done) setRated({ chords, advice: step.value });
      else timer = setTimeout(work);
    });
    return () => clearTimeout(timer);
  }, [chords, instrument]);
  return rated?.chords === chords ? rated.advice : [];
}
