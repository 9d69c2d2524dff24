import { useRef, type ReactElement, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, type ScrollView } from "react-native";
import { PlainChart } from "@/components/Boundary/PlainChart";
import { AppText } from "@/components/ui/AppText";
import { ROUNDING_PX } from "@/lib/layout/onScreen";
import { clamp, type Song } from "@/lib/model/song";
import { PAGE_SHARE } from "@/lib/stage/paging";
import { GUTTER } from "@/themes/metrics";
import { OnePage } from "./OnePage";
import type { StageQueue } from "./set/useStageQueue";

interface PlainStageProps {
  song: Song;
  queue: Pick<StageQueue, "visit" | "step">;
  onClose: () => void;
}

/** A song's stored text in place of its chart. The pedal still pages it, and goes on with the set. */
function PlainStage({ song, queue, onClose }: PlainStageProps): ReactElement {
  const view = useRef<ScrollView>(null);
  const scroll = useRef({ y: 0, height: 0, length: 0 });

  function turnPage(direction: 1 | -1): boolean {
    const { y: from, height, length } = scroll.current;
    const y = clamp(from + direction * height * PAGE_SHARE, {
      min: 0,
      max: Math.max(0, length - height),
    });
    scroll.current.y = y;
    view.current?.scrollTo({ y, animated: false });
    return Math.abs(y - from) > ROUNDING_PX;
  }

  return (
    <OnePage turnPage={turnPage} onStep={queue.step} onClose={onClose}>
      <AppText variant="strong" role="heading" numberOfLines={1} style={styles.title}>
        {song.title}
      </AppText>
      <PlainChart
        ref={view}
        body={song.body}
        onLayout={({ nativeEvent }) => void (scroll.current.height = nativeEvent.layout.height)}
        onContentSizeChange={(_width, length) => void (scroll.current.length = length)}
        onScroll={({ nativeEvent }) => void (scroll.current.y = nativeEvent.contentOffset.y)}
      />
    </OnePage>
  );
}

/** Shows the plain text of a song whose chart cannot be drawn. The next song is tried afresh. */
export function OrPlainStage({
  children,
  ...stage
}: PlainStageProps & { children: ReactNode }): ReactElement {
  const { visit } = stage.queue;
  return (
    <ErrorBoundary
      resetKeys={[visit, stage.song.body]}
      fallback={<PlainStage key={visit} {...stage} />}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: GUTTER, paddingTop: GUTTER } });
