import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { KeyTarget } from "@/actions/changeKey";
import { ArrangeSheet } from "@/components/ArrangeSheet";
import { CapoSheet } from "@/components/CapoSheet";
import { ChordSheet } from "@/components/ChordSheet";
import { NoteSheet } from "@/components/NoteSheet";
import { PartSheet } from "@/components/PartSheet";
import { SongDetailsSheet } from "@/components/SongDetailsSheet";
import { MenuSheet } from "@/components/ui/MenuSheet";
import type { Chart } from "@/lib/chart/chart";
import type { SongInKey } from "@/lib/chart/songInKey";
import { SAMPLE_SONG_ID } from "@/lib/model/song";
import type { Bookmark } from "@/lib/stage/bookmark";
import { chartMenuItems } from "./chartMenuItems";
import { KeySheet } from "./KeySheet";
import { SectionSheet } from "./SectionSheet";
import { closeSheet, openSheet, setDetour, useVisit } from "./stageStore";
import type { PlayedSong } from "./timing/rehearsal";
import { TimingSheet } from "./timing/TimingSheet";
import { sectionAt } from "./usePlayedChart";

interface SongMenuProps {
  songInKey: SongInKey;
  /** The line of the song's text that is being read. */
  sourceLine: () => number;
}

/** Everything that the toolbar does not hold. */
function SongMenu({ songInKey, sourceLine }: SongMenuProps): ReactElement {
  const { song, notation } = songInKey;
  const { t } = useTranslation();
  const navigation = useNavigation();

  function arrange(): void {
    // The chart behind the sheet must show the order that is being changed.
    setDetour(null);
    openSheet({ name: "arrange" });
  }

  return (
    <MenuSheet
      title={song.title}
      onClose={closeSheet}
      items={[
        {
          icon: "list",
          label: t("stage.sections"),
          onPress: () => openSheet({ name: "sections" }),
        },
        { icon: "arrange", label: t("rehearsal.arrange.title"), onPress: arrange },
        ...chartMenuItems(songInKey, t),
        { icon: "timer", label: t("timing.title"), onPress: () => openSheet({ name: "timing" }) },
        {
          icon: "note",
          label: t("rehearsal.note.title"),
          onPress: () => openSheet({ name: "note" }),
        },
        song.id !== SAMPLE_SONG_ID && {
          icon: "edit",
          label: t("stage.edit"),
          onPress: () => navigation.navigate("Editor", { songId: song.id, line: sourceLine() }),
        },
        {
          icon: "info",
          label: t("rehearsal.details.title"),
          onPress: () => openSheet({ name: "details" }),
        },
        {
          icon: "instrument",
          label: t("stage.part", { part: t(`keys.part.${notation.part}`) }),
          onPress: () => openSheet({ name: "part" }),
        },
      ]}
    />
  );
}

interface SongSheetsProps {
  visit: string;
  chart: Chart;
  played: PlayedSong;
  target: KeyTarget;
  bookmark: () => Bookmark;
  /** Takes an index into the chart's sections. */
  onJump: (section: number) => void;
}

/** Whichever sheet is open for the song on stage. */
export function SongSheets(props: SongSheetsProps): ReactElement | null {
  const { visit, chart, played, target, bookmark, onJump } = props;
  const sheet = useVisit(visit, (state) => state.sheet);
  const { songInKey, setlistId } = target;
  const { song, entry } = songInKey;
  const inSet = setlistId !== null && entry ? { setlistId, entry } : null;

  /** It goes after the section being read, so that the pedal then carries on with the song. */
  function playLeftOut(sectionId: string): void {
    const section = sectionAt(chart, bookmark().line) + 1;
    const order = chart.sections.map(({ id }) => id);
    order.splice(section, 0, sectionId);
    setDetour({ order, section });
  }

  switch (sheet?.name) {
    case "key":
      return <KeySheet {...target} onClose={closeSheet} />;
    case "capo":
      return <CapoSheet {...target} onClose={closeSheet} />;
    case "chord":
      return (
        <ChordSheet songInKey={songInKey} chart={chart} held={sheet.held} onClose={closeSheet} />
      );
    case "menu":
      return (
        <SongMenu
          songInKey={songInKey}
          sourceLine={() => chart.lines[Math.max(0, bookmark().line)]?.sourceLine ?? 0}
        />
      );
    case "sections":
      return <SectionSheet chart={chart} onJump={onJump} onPlayLeftOut={playLeftOut} />;
    case "arrange":
      return <ArrangeSheet song={song} inSet={inSet} onClose={closeSheet} />;
    case "timing":
      return <TimingSheet played={played} />;
    case "note":
      return <NoteSheet song={song} inSet={inSet} onClose={closeSheet} />;
    case "details":
      return <SongDetailsSheet song={song} onClose={closeSheet} />;
    case "part":
      return <PartSheet onClose={closeSheet} />;
    default:
      return null;
  }
}
