export interface Syllable {
  /** Where it starts in its line. */
  start: number;
  /** The word that it is in, in lowercase. */
  word: string;
  /** Its place in that word, from 0. */
  place: number;
  /** About how many notes of the tune come before it. */
  note: number;
  /** It is a word such as "the" or "de", or the start of "again", which is seldom sung on a beat. */
  weak: boolean;
  /** It opens a phrase, after punctuation or a wide space. */
  afterPause: boolean;
}

/** Japanese is taken a character at a time, with any small kana, or a kanji's reading in brackets: "世(よ)". */
const JAPANESE_WORD =
  /[一-鿿]{1,4}[(（][ぁ-ん]{1,12}[)）]|[ぁ-ヺ一-鿿가-힣][ゃゅょぁぃぅぇぉャュョァィゥェォー]*/;
const OTHER_WORD = /(?:(?![ぁ-ヺ一-鿿가-힣])[\p{L}\p{M}]|['’](?=\p{L}))+/u;
const WORD = new RegExp(`${JAPANESE_WORD.source}|${OTHER_WORD.source}`, "gu");
const KANJI = /^[一-鿿]+[(（]?([ぁ-ん]*)/;
const VOWEL = "[aeiouyà-æè-ïò-öø-ýÿœāēīōūąęěůőűаеёиоуыэюяіїєάέήίόύώαεηιουω]";
const VOWELS = new RegExp(`${VOWEL}+`, "g");
/** "estar a ouvir": outside English, vowels that meet between words are often sung as one. */
const MEETING_VOWELS = new RegExp(`^${VOWEL} +${VOWEL}`, "i");
/** The "ing" of "being" and the "ia" of "gloria" are syllables of their own. */
const ENGLISH_VOWELS = /[aeiouy]+?(?=ing)|(?<![cgst])i(?=[aou])|[aeiouyèé]+/g;
/** An "e" that is not sung, as in "home", "loved", "times", "love's", "lonely" and "every". */
const SILENT_E =
  /(?<=[aeiouy][^aeiouy]{0,3}[^aeiouyl]|[aeiouy]ll?)e(?=$|'|ly$|ful|ness|less|thing|time|where|(?<![td]e)d$|(?<![scxzgh]e)s$)|(?<=^ev)e(?=ry)/g;
const NOTES_OF_KANJI = 1.8;
const NOTES_OF_MEETING_VOWEL = 0.3;
const ONSET = /(?:[cpstwnl]h|[bcdfgpt][lr]|[^aeiouy])$/;
const WEAK_PREFIX =
  /^(?:a[bglmrw]|be[cfghlnsty]|re[cfjlmpst]|de[cflmps]|for[eg]|to[dgmn])[aeiouy]./;
const ENGLISH = /\b(?:the|and|you|my|your|of|with)\b/i;
const PAUSE = /[,;:.!?…—、。]| {3}/;
const WEAK_WORDS = new Set(
  [
    "a an and the of to in on at for with as but or i i'm i'll i've my your his her our their its it's is was",
    "el la los las un una y de del en que mi tu se o os um uma e do da no na em",
    "der die das den dem ein und zu im ich le les une et du des je il di che",
  ].flatMap((words) => words.split(" ")),
);

export function looksEnglish(text: string): boolean {
  return ENGLISH.test(text);
}

/** Where a word's syllables start: at 0 and 3 in "lantern". Each later one takes a consonant along. */
function startsIn(word: string, english: boolean): number[] {
  const vowels = english
    ? word.replace(SILENT_E, "_").matchAll(ENGLISH_VOWELS)
    : word.matchAll(VOWELS);
  return Array.from(vowels, ({ index }, place) =>
    place === 0 ? 0 : index - (ONSET.exec(word.slice(1, index))?.[0].length ?? 0),
  );
}

/** How many notes the last syllable of a word is likely to take. `rest` starts with the word's last letter. */
function notesOfEnding(word: string, rest: string, english: boolean): number {
  const kanji = KANJI.exec(word);
  if (kanji) return kanji[1]?.length || NOTES_OF_KANJI;
  return !english && MEETING_VOWELS.test(rest) ? NOTES_OF_MEETING_VOWEL : 1;
}

/** A line's syllables, as far as its vowels tell them. */
export function syllablesOf(line: string, english: boolean): Syllable[] {
  const syllables: Syllable[] = [];
  let end = 0;
  let note = 0;
  for (const { 0: written, index } of line.matchAll(WORD)) {
    const word = written.toLowerCase().replaceAll("’", "'");
    const afterPause = end > 0 && PAUSE.test(line.slice(end, index));
    end = index + written.length;
    [0, ...startsIn(word, english).slice(1)].forEach((start, place) => {
      if (place > 0) note++;
      const weak = WEAK_WORDS.has(word) || (english && place === 0 && WEAK_PREFIX.test(word));
      syllables.push({
        start: index + start,
        word,
        place,
        note,
        weak,
        afterPause: afterPause && place === 0,
      });
    });
    note += notesOfEnding(word, line.slice(end - 1, end + 3), english);
  }
  return syllables;
}
