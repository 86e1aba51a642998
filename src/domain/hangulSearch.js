import { disassemble } from 'es-hangul';
import memoize from 'lodash/memoize';

const CONSONANTS_ONLY = /^[ㄱ-ㅎ]+$/;
const HANGUL_CHARACTER = /[ㄱ-ㅣ가-힣]/g;

const disassembleCharacter = memoize((character) => disassemble(character));

const normalizeText = (text) => text.normalize('NFC').toLowerCase().replace(/\s/g, '');

/** 강남 → ㄱㅏㅇㄴㅏㅁ. Every state of a keyboard's composition is a prefix of this form. */
const toJamo = (text) => normalizeText(text).replace(HANGUL_CHARACTER, disassembleCharacter);

/** 강남 → ㄱㄴ */
const toInitials = (text) =>
  normalizeText(text).replace(HANGUL_CHARACTER, (character) => disassembleCharacter(character)[0]);

export const createSearchKey = (text) => ({ jamo: toJamo(text), initials: toInitials(text) });

/** A query of consonants only is compared with initial consonants, any other with every jamo. */
export function parseQuery(text) {
  const jamo = toJamo(text);
  const form = CONSONANTS_ONLY.test(jamo) ? 'initials' : 'jamo';
  return {
    isEmpty: jamo === '',
    equals: (searchKey) => searchKey[form] === jamo,
    isPrefixOf: (searchKey) => searchKey[form].startsWith(jamo),
    isPartOf: (searchKey) => searchKey[form].includes(jamo),
  };
}
