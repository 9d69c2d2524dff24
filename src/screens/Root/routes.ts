import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { PaywallReason } from "@/hooks/usePaywall";

export type StageParams = ({ songId: string } | { setlistId: string; entryId: string }) & {
  /** `performance.now()` at the tap, for the time that a chart takes to open. */
  askedAt?: number;
};

export type Routes = {
  Tabs: undefined;
  Editor: {
    /** Absent for a new song. */
    songId?: string;
    /** The line of the song's text, counted from 0, to put the cursor on. */
    line?: number;
    /** Starts a new song from the clipboard. */
    paste?: boolean;
    /** An unsaved draft to carry on with. */
    draftId?: string;
  };
  SetlistDetail: { setlistId: string };
  Paywall: { reason: PaywallReason };
  Stage: StageParams;
  Pedal: undefined;
  NeedsALook: {
    /** Only these songs are listed, such as a setlist's. */
    songIds?: string[];
  };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
