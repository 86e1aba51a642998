import { describeBudgetFilters, describeBudgetPrice } from './budgetText';
import { describeComplexFacts } from './complexText';
import { formatDate, formatDistance, formatPrice, joinParts } from './format';
import { APP_NAME, SAMPLE_DATA_MESSAGE, UNKNOWN_REGION_LABEL } from './labels';

export function describeAttribution({ isSample, refMonth }) {
  return joinParts(
    APP_NAME,
    isSample ? SAMPLE_DATA_MESSAGE : `${formatDate(refMonth)}까지의 실거래가 등 공공데이터 기준`,
  );
}

export const buildComplexShareLines = ({ complex, address, medianLabel, price, distances }) => [
  complex.name,
  joinParts(address, describeComplexFacts(complex)),
  `${medianLabel}: ${formatPrice(price.medianPriceManwon)}`,
  `직선거리: ${distances.map(({ label, distanceM }) => `${label} ${formatDistance(distanceM)}`).join(', ')}`,
];

export const buildComparisonShareLines = ({ columns, rows, budget, workplaces, regionIndex }) => [
  '동네 비교',
  `직장: ${workplaces.map((workplace) => workplace.path).join(', ')}`,
  `예산: ${joinParts(describeBudgetPrice(budget), describeBudgetFilters(budget))}`,
  ...columns.flatMap(({ region }, columnIndex) => [
    '',
    `[${region ? regionIndex.getPath(region) : UNKNOWN_REGION_LABEL}]`,
    ...rows.map(({ label, cells }) => {
      const { text, note } = cells[columnIndex];
      return note ? `${label} ${text} (${note})` : `${label} ${text}`;
    }),
  ]),
];
