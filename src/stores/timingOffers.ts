import { create } from "zustand";
import type { Timing } from "@/lib/model/timing";

/** A timing that was learnt from one run of a song, and that the player has yet to keep. */
export interface TimingOffer {
  songId: string;
  title: string;
  timing: Timing;
  seconds: number;
  /** The song has a timing already. */
  replaces: boolean;
}

interface TimingOffers {
  /** The runs since the stage opened, in the order played. */
  offers: TimingOffer[];
  /** Those that the player is choosing among. */
  reviewed: TimingOffer[] | null;
}

export const useTimingOffers = create<TimingOffers>(() => ({ offers: [], reviewed: null }));

/** A later run of a song takes the place of an earlier one. */
export function addTimingOffer(offer: TimingOffer): void {
  useTimingOffers.setState(({ offers }) => ({
    offers: [...offers.filter(({ songId }) => songId !== offer.songId), offer],
  }));
}

export function takeTimingOffers(): TimingOffer[] {
  const { offers } = useTimingOffers.getState();
  useTimingOffers.setState({ offers: [] });
  return offers;
}

export function reviewTimings(reviewed: TimingOffer[] | null): void {
  useTimingOffers.setState({ reviewed });
}
