import type { ReactElement } from "react";
import { DiagramSheet } from "@/components/DiagramSheet";
import type { Chart } from "@/lib/chart/chart";
import { CapoSheet } from "./CapoSheet";
import { KeySheet } from "./KeySheet";
import type { Tuning } from "./retune";
import { RunningOrderSheet } from "./RunningOrderSheet";
import { SectionSheet } from "./SectionSheet";
import { closeSheet as onClose, useVisit } from "./stageStore";

interface StageSheetsProps {
  visit: string;
  chart: Chart;
  tuning: Tuning;
  onLine: (line: number) => void;
  onEntry: (index: number) => void;
}

export function StageSheets(props: StageSheetsProps): ReactElement | null {
  const { visit, chart, tuning, onLine, onEntry } = props;
  const sheet = useVisit(visit, (state) => state.sheet);
  if (!sheet) return null;
  switch (sheet.name) {
    case "key":
      return <KeySheet tuning={tuning} onClose={onClose} />;
    case "capo":
      return <CapoSheet tuning={tuning} onClose={onClose} />;
    case "menu":
    case "sections":
      return <SectionSheet chart={chart} onPick={onLine} onClose={onClose} />;
    case "runningOrder":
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
