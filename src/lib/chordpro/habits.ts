export type Style = "letters" | "lowercase" | "solfege" | "parentheses";

/**
 * The ways in which one chart writes chords without brackets. A line that could be chords or a
 * lyric ("La", "A") is chords only if a clearer line, anywhere in the chart, shows the habit.
 */
export class Habits {
  private readonly shown: Style[] = [];
  private readonly missed: Style[] = [];

  show(style: Style): void {
    if (!this.shown.includes(style)) this.shown.push(style);
  }

  has(style: Style): boolean {
    if (this.shown.includes(style)) return true;
    if (!this.missed.includes(style)) this.missed.push(style);
    return false;
  }

  /** Whether a line was left as a lyric for want of a habit that has been shown since. */
  cameTooLate(): boolean {
    return this.missed.some((style) => this.shown.includes(style));
  }
}
