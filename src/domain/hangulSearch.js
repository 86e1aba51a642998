import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  hasBatchim,
  removeLastCharacter,
} from 'es-hangul';
import escapeRegExp from 'lodash/escapeRegExp';
import range from 'lodash/range';

const OPTIONAL_SPACES = '\\s*';
const VOWEL_STROKE_DOTS = /[\u318D\u119E\u11A2]+$/;
// In Unicode order, a syllable's completions follow it: at most 4 vowels with 28 finals each.
const MAX_COMPLETION_COUNT = 4 * 28;

const isSyllable = (character) => /[가-힣]/.test(character);

/** A consonant also matches each syllable that starts with it: ㄱ matches 가 to 깋. */
function toCharacterPattern(character) {
  if (!canBeChoseong(character)) return escapeRegExp(character);
  const firstSyllable = combineCharacter(character, 'ㅏ');
  const lastSyllable = combineCharacter(character, 'ㅣ', 'ㅎ');
  return `[${character}${firstSyllable}-${lastSyllable}]`;
}

/** The syllable that is being composed can gain jamo (나 → 남) or lose its final (섳 → 서초). */
function toComposingPattern(syllable) {
  const jamo = disassemble(syllable);
  const lastCompletion = range(MAX_COMPLETION_COUNT)
    .map((offset) => String.fromCharCode(syllable.charCodeAt(0) + offset))
    .findLast((candidate) => disassemble(candidate).startsWith(jamo));
  const completions = `[${syllable}-${lastCompletion}]`;
  if (!hasBatchim(syllable)) return completions;

  const nextSyllables = toCharacterPattern(jamo.slice(-1));
  return `(?:${completions}|${removeLastCharacter(syllable)}${OPTIONAL_SPACES}${nextSyllables})`;
}

/** Compiles what a user is typing to matchers that ignore spaces and letter case. */
export function parseQuery(queryText) {
  // A keyboard joins two consonants into a compound final, such as ㄳ; they are two initials.
  const characters = [
    ...queryText
      .normalize('NFC')
      .replace(/\s/g, '')
      .replace(/[ㄱ-ㅎ]/g, (consonant) => disassemble(consonant)),
  ];
  const pattern = characters
    .map((character, index) =>
      index === characters.length - 1 && isSyllable(character)
        ? toComposingPattern(character)
        : toCharacterPattern(character),
    )
    .join(OPTIONAL_SPACES);

  const createMatcher = (source) => {
    const expression = new RegExp(source, 'i');
    return (text) => expression.test(text);
  };
  return {
    isEmpty: pattern === '',
    equals: createMatcher(`^${pattern}$`),
    isPrefixOf: createMatcher(`^${pattern}`),
    isPartOf: createMatcher(pattern),
  };
}

/**
 * Calls `search(text)` for `queryText`. The 천지인 keyboard builds a vowel from strokes, through a
 * dot or another vowel (강니 before 강나), so a last vowel that gives no result is ignored.
 */
export function searchWhileComposing(queryText, search) {
  const text = queryText.replace(VOWEL_STROKE_DOTS, '');
  const results = search(text);
  const lastCharacter = text.slice(-1);
  if (results.length > 0 || !isSyllable(lastCharacter) || hasBatchim(lastCharacter)) return results;
  return search(text.slice(0, -1) + disassemble(lastCharacter)[0]);
}
