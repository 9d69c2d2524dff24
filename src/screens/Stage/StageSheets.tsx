import type { ReactElement } from "react";
import { DiagramSheet } from "@/components/DiagramSheet";
import type { Chart, ChordShape } from "@/lib/chart/chart";
import { CapoSheet } from "./CapoSheet";
import { KeySheet } from "./KeySheet";
import type { Tuning } from "./retune";
import { RunningOrderSheet } from "./RunningOrderSheet";
import { SectionSheet } from "./SectionSheet";

export type SheetName = "key" | "capo" | "sections" | "order";

/** A sheet belongs to one visit to a song, and goes when the pedal moves on. */
export type OpenSheet = { visit: string } & (
  | { name: SheetName }
  | { name: "diagram"; chordShapes: ChordShape[] }
);

interface StageSheetsProps {
  sheet: OpenSheet;
  chart: Chart;
  tuning: Tuning;
  onLine: (line: number) => void;
  onEntry: (index: number) => void;
  onClose: () => void;
}

export function StageSheets(props: StageSheetsProps): ReactElement | null {
  const { sheet, chart, tuning, onLine, onEntry, onClose } = props;
  switch (sheet.name) {
    case "key":
      return <KeySheet tuning={tuning} onClose={onClose} />;
    case "capo":
      return <CapoSheet tuning={tuning} onClose={onClose} />;
    case "sections":
      return <SectionSheet chart={chart} onPick={onLine} onClose={onClose} />;
    case "order":
      return (
        tuning.show && <RunningOrderSheet show={tuning.show} onPick={onEntry} onClose={onClose} />
      );
    case "diagram":
      return (
        <DiagramSheet
          chordShapes={sheet.chordShapes}
          fingerings={chart.fingerings}
          capo={tuning.keyAndCapo.capo}
          onClose={onClose}
        />
      );
  }
}
