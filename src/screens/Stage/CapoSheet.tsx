import type { ReactElement } from "react";
import { CapoSheet as Shared } from "@/components/CapoSheet";
import { targetOf, type Tuning } from "./retune";

export function CapoSheet(props: { tuning: Tuning; onClose: () => void }): ReactElement {
  return <Shared {...targetOf(props.tuning)} onClose={props.onClose} />;
}
