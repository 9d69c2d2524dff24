export { abandonSaving, flushSaves, stopSaving, useUnsaved } from "./backlog";
export { commit, commitAtOnce, type CommitOptions, type SaveOutcome } from "./commit";
