import type { Paper } from "@/lib/print/paper";

export interface PrintJob {
  /** A plain file name, without its extension. */
  name: string;
  html: string;
  paper: Paper;
}
