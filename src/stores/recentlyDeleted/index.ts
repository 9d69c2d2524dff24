export { flushSaves as finishInterruptedChanges } from "@/stores/saving";
