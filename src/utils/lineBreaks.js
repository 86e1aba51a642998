const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const PHRASE_SEPARATOR = ' · ';
const MAX_UNBROKEN_PHRASE_LENGTH = 10;

export const joinWords = (text) => text.replace(/ /g, NO_BREAK_SPACE);

/** Prevents a line break before a distance's unit, and inside a short phrase between dots. */
export function joinPhrases(text) {
  const phrases = text.replace(/\d k?m/g, joinWords).split(PHRASE_SEPARATOR);
  if (phrases.length === 1) return phrases[0];
  return phrases
    .map((phrase) => (phrase.length <= MAX_UNBROKEN_PHRASE_LENGTH ? joinWords(phrase) : phrase))
    .join(`${NO_BREAK_SPACE}· `);
}

/** Prevents a line break between a Hangul syllable and the syllable or digit before it. */
export const joinSyllables = (text) => text.replace(/[가-힣\d](?=[가-힣])/g, `$&${WORD_JOINER}`);
