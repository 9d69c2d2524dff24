import type { Descent, Lineage } from "@/lib/model/descent";
import { fingerprintOf } from "./fingerprints";

/** How a file's version stands to the songbook's. They are `apart` when neither grew from the other. */
export type Kinship = (typeof KINSHIPS)[number];

/** From the closest to the farthest. */
export const KINSHIPS = ["same", "newer", "older", "apart"] as const;

/**
 * The lineage with a version for these contents: the same object, unless they have been edited. A
 * version is named by its contents and its parent, so two copies of one file start from one version.
 */
export function lineageAt(lineage: Lineage | undefined, fingerprint: string): Lineage {
  if (lineage?.fingerprint === fingerprint) return lineage;
  const versions = lineage?.versions ?? [];
  return { versions: [...versions, fingerprintOf([versions.at(-1), fingerprint])], fingerprint };
}

function grewFrom(later: Lineage, earlier: Lineage): boolean {
  return later.versions.includes(earlier.versions.at(-1) ?? "");
}

/** A file from an earlier release, or from another app, has no lineage. */
export function kinshipOf(theirs: Lineage | undefined, mine: Lineage | undefined): Kinship {
  if (!theirs || !mine) return "apart";
  if (theirs.versions.at(-1) === mine.versions.at(-1)) return "same";
  if (grewFrom(mine, theirs)) return "older";
  return grewFrom(theirs, mine) ? "newer" : "apart";
}

/** The lineage of contents that hold all that both hold. It is `mine` itself if that knows theirs. */
export function joinLineages(mine: Lineage | undefined, theirs: Lineage): Lineage {
  if (mine && grewFrom(mine, theirs)) return mine;
  const known = new Set(theirs.versions);
  const onlyMine = mine?.versions.filter((version) => !known.has(version)) ?? [];
  return { ...theirs, versions: [...onlyMine, ...theirs.versions] };
}

/**
 * The descent that an updated version is kept with. Whoever puts it back has turned the update down, so
 * from then on neither replaces the other unasked.
 */
export function branchedOff(descent: Descent): Descent {
  const { versions } = lineageAt(descent.shared, "put back");
  return { ...descent, shared: { ...descent.shared, versions } };
}

export function versionsInCommon(one: Lineage | undefined, other: Lineage | undefined): number {
  const known = new Set(one?.versions);
  return other?.versions.filter((version) => known.has(version)).length ?? 0;
}
