import type { Settings } from "@/lib/model/settings";
import { readAndImport } from "@/lib/transfer/importFile";
import { createPacker } from "@/lib/transfer/plan/parcels";
import type { Outcome, Parcel } from "@/lib/transfer/plan/plan";
import { createPacer } from "@/services/pacing";
import type { PickedFile } from "@/services/picker.types";
import { songRoom } from "@/stores/entitlement";
import { useImport } from "@/stores/importStatus";
import { useSettings } from "@/stores/settings";
import { useSongs } from "@/stores/songs";
import { createAsker, takeInParcel } from "./takeInParcel";

function isStopped(): boolean {
  return useImport.getState().stopped;
}

function offerSettings(settings: Partial<Settings>): void {
  const inForce: Record<string, unknown> = useSettings.getState();
  if (Object.entries(settings).some(([name, value]) => value !== inForce[name]))
    useImport.setState({ settings });
}

/** Reads the files in order, and takes in each parcel once it is complete. A stop keeps what has been read. */
export async function runImport(files: PickedFile[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  const packer = createPacker(() => songRoom(useSongs.getState().summaries.length) > 0);
  const ask = createAsker();
  let songsRead = 0;
  const pace = createPacer(() => useImport.setState({ songsRead }));

  async function takeIn(parcel: Parcel | null): Promise<void> {
    if (!parcel) return;
    useImport.setState({ songsRead });
    for (const outcome of await takeInParcel(parcel, ask, outcomes)) outcomes.push(outcome);
  }

  async function read(picked: PickedFile): Promise<void> {
    for (const item of await readAndImport(picked)) {
      if (isStopped()) return;
      const file = item.path === undefined ? picked.name : `${picked.name}/${item.path}`;
      if ("failure" in item)
        outcomes.push({ result: "failed", file, title: item.title, reason: item.failure });
      else if ("settings" in item) offerSettings(item.settings);
      else await takeIn(packer.add({ ...item, file }));
      if ("song" in item) songsRead++;
      await pace();
    }
  }

  for (const picked of files) {
    if (isStopped()) break;
    await read(picked).catch(() =>
      outcomes.push({ result: "failed", file: picked.name, reason: "readFailed" }),
    );
    packer.endFile();
  }
  for (const parcel of packer.rest()) await takeIn(parcel);
  return outcomes;
}
