import type { ReactElement } from "react";
import { CapoSheet } from "@/components/CapoSheet";
import { DiagramSheet } from "@/components/DiagramSheet";
import { KeySheet } from "@/components/KeySheet";
import type { Chart } from "@/lib/chart/chart";
import type { KeyTarget } from "@/stores/keyActions";
import { SectionSheet } from "./SectionSheet";
import { closeSheet, useVisit } from "./stageStore";

interface SongSheetsProps {
  visit: string;
  chart: Chart;
  target: KeyTarget;
  onLine: (line: number) => void;
}

export function SongSheets({ visit, chart, target, onLine }: SongSheetsProps): ReactElement | null {
  const sheet = useVisit(visit, (state) => state.sheet);
  switch (sheet?.name) {
    case "key":
      return <KeySheet {...target} onClose={closeSheet} />;
    case "capo":
      return <CapoSheet {...target} onClose={closeSheet} />;
    case "menu":
    case "sections":
      return <SectionSheet chart={chart} onPick={onLine} onClose={closeSheet} />;
    case "diagram":
      return (
        <DiagramSheet
          chordShapes={sheet.chordShapes}
          fingerings={chart.fingerings}
          capo={target.songInKey.keyAndCapo.capo}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
