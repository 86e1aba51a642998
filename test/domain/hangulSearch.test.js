import { assemble, disassemble } from 'es-hangul';
import * as fc from 'fast-check';

import { parseQuery } from '../../src/domain/hangulSearch';

const anySyllable = fc
  .integer({ min: 0xac00, max: 0xd7a3 })
  .map((code) => String.fromCharCode(code));

test('the text after each keystroke of a word matches that word', () => {
  fc.assert(
    fc.property(fc.string({ unit: anySyllable, minLength: 1, maxLength: 3 }), (word) => {
      const keystrokes = [...disassemble(word)];
      const typedTexts = keystrokes.map((jamo, index) => assemble(keystrokes.slice(0, index + 1)));

      expect(typedTexts.filter((text) => !parseQuery(text).isPrefixOf(word))).toEqual([]);
    }),
  );
});

test.each([
  ['ㄳㄱ', '강서구', true],
  ['e편한', 'E편한세상', true],
  ['(가)', '성도빌라(가)', true],
  ['강나', '강동구', false],
  ['가남', '강남구', false],
])('whether %s is part of %s is %p', (queryText, text, expected) => {
  expect(parseQuery(queryText).isPartOf(text)).toBe(expected);
});
