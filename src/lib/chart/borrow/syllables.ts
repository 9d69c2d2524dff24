export interface Syllable {
  /** Where it starts in its line. */
  start: number;
  /** The word that it is in, in lowercase. */
  word: string;
  /** Its place in that word, from 0. */
  place: number;
  /** It is a word such as "the" or "de", which is seldom sung on a beat. */
  weak: boolean;
  /** It opens a phrase, after punctuation or a wide space. */
  afterPause: boolean;
}

/** A kana or a kanji is a syllable of its own. A small kana or a long vowel mark joins the one before. */
const WORD =
  /[ぁ-ヺ一-鿿가-힣][ゃゅょぁぃぅぇぉャュョァィゥェォー]*|(?:(?![ぁ-ヺ一-鿿가-힣])[\p{L}\p{M}]|['’](?=\p{L}))+/gu;
const VOWELS = /[aeiouyà-æè-ïò-öø-ýÿœāēīōūąęěůőűаеёиоуыэюяіїєάέήίόύώαεηιουω]+/g;
/** English endings that are written with a vowel and sung without: "home", "loved", "times". */
const SILENT_ENDING = /(?:[^aeiouyl]e|[aeiouy]le|[^aeiouytd]ed|[^aeiouyscxzgh]es)$/;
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

/** Where a word's syllables start: at 0 and 3 in "lantern". Each later one takes one consonant along. */
function startsIn(word: string, english: boolean): number[] {
  const vowels = Array.from(word.matchAll(VOWELS), ({ index }) => index);
  if (english && vowels.length > 1 && SILENT_ENDING.test(word)) vowels.pop();
  return [
    0,
    ...vowels.slice(1).map((at) => at - (/[cpstw]h/.test(word.slice(at - 2, at)) ? 2 : 1)),
  ];
}

/** A line's syllables, as far as its vowels tell them. */
export function syllablesOf(line: string, english: boolean): Syllable[] {
  let lastEnd = 0;
  return Array.from(line.matchAll(WORD)).flatMap(({ 0: written, index }) => {
    const word = written.toLowerCase().replaceAll("’", "'");
    const afterPause = lastEnd > 0 && PAUSE.test(line.slice(lastEnd, index));
    lastEnd = index + written.length;
    return startsIn(word, english).map((start, place) => ({
      start: index + start,
      word,
      place,
      weak: WEAK_WORDS.has(word),
      afterPause: afterPause && place === 0,
    }));
  });
}
