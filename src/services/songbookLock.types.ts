/** What the tab that has the songbook does when another asks for it. */
export interface SongbookHolder {
  /** Saves everything and stops writing. False if something could not be saved, and it goes on. */
  stopSaving: () => Promise<boolean>;
  /** Stops all writing, without saving first. */
  abandonSaving: () => void;
  /** Called once the songbook is no longer this tab's. */
  onLost: () => void;
}
