import { Directory, File, Paths } from "expo-file-system";
import { getInfoAsync } from "expo-file-system/legacy";
import * as v from "valibot";
import type { Disk, FileChange } from "./disk.types";
import { createPacer } from "./pacing";

/*
 * On a phone a write can stop halfway, and a move over a file deletes that file first. So the new
 * texts are written to a folder of their own, and then a plan that says where each belongs. Once
 * the plan is whole, the change has happened: reads follow it, and the moves, which need no room and
 * are safe to repeat, are finished before the next change.
 */

const STAGING = "saving";
const PLAN = `${STAGING}/plan.json`;

const stepSchema = v.object({
  path: v.string(),
  /** The file that is moved to `path`. Null removes `path`. */
  staged: v.nullable(v.string()),
  keepAs: v.optional(v.string()),
});
/** A plan that was cut short is not JSON, and so is no plan. */
const planSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.array(stepSchema)), []);

type Step = v.InferOutput<typeof stepSchema>;

let stepsByPath: Map<string, Step> | undefined;

function fileAt(path: string): File {
  return new File(Paths.document, ...path.split("/"));
}

function folderOf(path: string): string {
  return path.slice(0, path.indexOf("/"));
}

/** It is synchronous, as the moves are, so that a file cannot move while it is being read. */
function textAt(path: string): string | null {
  const file = fileAt(path);
  return file.exists ? file.textSync() : null;
}

function namesIn(folder: string): string[] {
  const directory = new Directory(Paths.document, folder);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function remove(path: string): void {
  const file = fileAt(path);
  if (file.exists) file.delete();
}

function move(from: string, to: string): void {
  const source = fileAt(from);
  if (source.exists) source.moveSync(fileAt(to), { overwrite: true });
}

function followPlan(steps: Step[]): Map<string, Step> {
  return (stepsByPath = new Map(steps.map((step) => [step.path, step])));
}

function plannedSteps(): Map<string, Step> {
  return stepsByPath ?? followPlan(v.parse(planSchema, textAt(PLAN)));
}

/** The plan goes first, because the names of its staged files are used again. */
function clearStaging(): void {
  remove(PLAN);
  followPlan([]);
  for (const name of namesIn(STAGING)) remove(`${STAGING}/${name}`);
}

async function finishPlan(): Promise<void> {
  const pace = createPacer();
  for (const { path, staged, keepAs } of plannedSteps().values()) {
    if (staged === null) remove(path);
    else {
      if (keepAs !== undefined && fileAt(staged).exists) move(path, keepAs);
      move(staged, path);
    }
    await pace();
  }
  clearStaging();
}

/** Does everything that needs room. */
async function writePlan(files: FileChange[]): Promise<void> {
  const paths = [PLAN, ...files.flatMap(({ path, keepAs }) => [path, keepAs ?? path])];
  for (const folder of new Set(paths.map(folderOf)))
    new Directory(Paths.document, folder).create({ idempotent: true });
  const steps: Step[] = [];
  const pace = createPacer();
  for (const { path, text, keepAs } of files) {
    const staged = `${STAGING}/${steps.length}`;
    if (text !== null) fileAt(staged).write(text);
    steps.push({ path, staged: text === null ? null : staged, keepAs });
    await pace();
  }
  fileAt(PLAN).write(JSON.stringify(steps));
  followPlan(steps);
}

export const disk: Disk = {
  async list(folder) {
    const names = new Set(namesIn(folder));
    for (const { path, staged } of plannedSteps().values()) {
      if (folderOf(path) !== folder) continue;
      const name = path.slice(folder.length + 1);
      if (staged === null) names.delete(name);
      else names.add(name);
    }
    return [...names];
  },
  async read(path) {
    const step = plannedSteps().get(path);
    if (!step) return textAt(path);
    return step.staged === null ? null : (textAt(step.staged) ?? textAt(path));
  },
  async change(files) {
    await finishPlan();
    try {
      await writePlan(files);
    } catch (error) {
      clearStaging();
      if (files.some(({ text }) => text !== null)) throw error;
      // Removing files is how the user makes room, so it goes ahead where no plan fits.
      for (const { path } of files) remove(path);
    }
    await finishPlan().catch(() => undefined);
  },
  async stamp(folder) {
    // Both APIs visit every file. `Directory.info()` does so on the JavaScript thread, and this does not.
    const info = await getInfoAsync(new Directory(Paths.document, folder).uri);
    return info.exists ? `${info.size}:${info.modificationTime}` : "";
  },
};
