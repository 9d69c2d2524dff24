const MAX_ENTRIES = 10_000;
const MAX_TEXT_LENGTH = 40;

/**
 * Keeps a pure reader's results for short texts. A songbook repeats a few hundred chords and labels,
 * and looking one up is far cheaper than matching it again. Callers must not change a result, nor
 * compare results by identity, since any of them may be forgotten.
 */
export function remembering<Result extends object | boolean | null>(
  read: (text: string) => Result,
): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    const found = known.get(text);
    if (found !== undefined) return found;
    const result = read(text);
    if (known.size >= MAX_ENTRIES) known.clear();
    if (text.length <= MAX_TEXT_LENGTH) known.set(text, result);
    return result;
  };
}
