import type { ReactElement } from "react";
import { KeySheet as Shared } from "@/components/KeySheet";
import { targetOf, type Tuning } from "./retune";

export function KeySheet(props: { tuning: Tuning; onClose: () => void }): ReactElement {
  return <Shared {...targetOf(props.tuning)} onClose={props.onClose} />;
}
