import type { ReactElement } from "react";
import { Positions } from "@/components/ChordSheet/Positions";
import { Sheet } from "@/components/ui/Sheet";
import type { ChordShape } from "@/lib/chart/chart";
import type { OwnFingering } from "@/lib/chordpro/parsedSong";

export function DiagramSheet(props: {
  chordShapes: ChordShape[];
  fingerings: OwnFingering[];
  capo: number;
  onClose: () => void;
}): ReactElement | null {
  const [shape] = props.chordShapes;
  if (!shape) return null;
  return (
    <Sheet title={shape.name} onClose={props.onClose}>
      <Positions chordShape={shape} reading={shape.suffix} fingerings={props.fingerings} />
    </Sheet>
  );
}
