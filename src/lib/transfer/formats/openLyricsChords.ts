import type { XmlElement } from "./xml";

const SUFFIXES = new Map(
  Object.entries({
    major: "",
    power: "5",
    min: "m",
    dom7: "7",
    min7: "m7",
    halfdim7: "m7b5",
    minmaj7: "mMaj7",
    augmaj7: "maj7#5",
    aug7: "7#5",
    maj6: "6",
    maj6b: "(b6)",
    min6: "m6",
    min6b: "m(b6)",
    dom9: "9",
    dom9b: "7b9",
    min9: "m9",
    minmaj9: "mMaj9",
    aug9: "9#5",
    halfdim9: "m9b5",
    "5": "5",
    "m3-d5": "dim",
    "3-a5": "aug",
    "3-5-6-9": "6/9",
  }),
);
const FORMULA = /^[mda]?\d+(?:-[mda]?\d+)+$/;
const SIGNS: Record<string, string | undefined> = { m: "b", d: "b", a: "#" };

/** A formula lists the intervals above the root: "m3-5-m7-9" gives "m9", and "4-5-m7-m9" gives "7sus4(b9)". */
function suffixOfFormula(formula: string): string {
  const unnamed = new Set(formula.split("-"));
  const take = (interval: string): boolean => unnamed.delete(interval);
  const [minor, major] = [take("m3"), take("3")];
  const suspension = minor || major ? undefined : ["4", "2"].find(take);
  const seventh = ["m7", "7", "d7"].find(take);
  take("5");
  let top = seventh ? "7" : take("6") ? "6" : "";
  for (const extension of seventh ? ["9", "11", "13"] : []) {
    if (Number(extension) === Number(top) + 2 && take(extension)) top = extension;
  }
  const diminished = seventh === "d7" && take("d5");
  const quality = diminished ? "dim" : (minor ? "m" : "") + (seventh === "7" ? "maj" : "");
  const others = [...unnamed].map((interval) =>
    interval.replace(/^[mda]?/, (size) => SIGNS[size] ?? "add"),
  );
  const alterations = others.length > 0 ? `(${others.join(",")})` : "";
  return (
    quality.replace("mmaj", "mMaj") + top + (suspension ? `sus${suspension}` : "") + alterations
  );
}

/** Version 0.9 gives a root, a structure and a bass. Earlier versions give the whole name. */
export function chordName({ name, root, structure = "", bass }: XmlElement["attributes"]): string {
  if (!root) return name ?? "";
  const suffix =
    SUFFIXES.get(structure) ?? (FORMULA.test(structure) ? suffixOfFormula(structure) : structure);
  return (root + suffix + (bass ? `/${bass}` : "")).replace(/([A-G])x/g, "$1##");
}
