import { joinPhrases } from '../../src/utils/lineBreaks';

test.each([
  ['직장까지 직선 2.2 km', '직장까지 직선 2.2_km'],
  ['매매 · 예산 제한 없음', '매매_· 예산_제한_없음'],
  [
    '연령·성별마다 관악구에 사는 비율 · 2025.12 기준',
    '연령·성별마다 관악구에 사는 비율_· 2025.12_기준',
  ],
  ['관악구 전체 기준', '관악구 전체 기준'],
])('%s has no-break spaces at the underscores of %s', (text, expected) => {
  expect(joinPhrases(text).replace(/\u00A0/g, '_')).toBe(expected);
});
