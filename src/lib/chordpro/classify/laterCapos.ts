import { readCapo } from "./capo";
import { headerLine, remarkLine, type ClassifiedLine, type Statement } from "./classifiedLine";

export function capoOf(line: ClassifiedLine): Statement | undefined {
  return line.kind === "header" ? line.statements.find(({ name }) => name === "capo") : undefined;
}

/** Only the first capo before the singing counts. Any other is shown as a comment. */
export function showLaterCapos(lines: ClassifiedLine[], singingStarts: number): ClassifiedLine[] {
  const shown: ClassifiedLine[] = [];
  let inForce: number | null = null;
  lines.forEach((line, index) => {
    const capo = capoOf(line);
    const fret = capo ? readCapo(capo.value) : null;
    if (index < singingStarts) inForce ??= fret;
    if (line.kind !== "header" || !capo || fret === null || fret === (inForce ?? 0))
      return void shown.push(line);
    shown.push(
      headerLine(
        line.source,
        line.statements.filter((each) => each !== capo),
        false,
      ),
    );
    if (lines[index + 1]?.kind !== "remark")
      shown.push(remarkLine(line.source, `Capo ${capo.value}`));
  });
  return shown;
}
