import sumBy from 'lodash/sumBy';

import {
  computeAverageSubwayDistanceM,
  computeNeighbourhoodDistanceM,
  findBestValue,
} from '../domain/comparison';
import { isDong } from '../domain/regions';
import {
  formatComplexCount,
  formatDistance,
  formatInteger,
  formatPrice,
  formatShare,
  formatWholePercent,
} from './format';
import { MISSING_VALUE, SAME_AS_WORKPLACE_LABEL, UNKNOWN_REGION_LABEL } from './labels';
import { describeTransactionCount } from './priceText';
import { getWorkplaceLabel } from './workplaceText';

const MISSING_CELL = { text: MISSING_VALUE };
const LOADING_CELL = { text: MISSING_VALUE, isLoading: true };

export const describeComparedRegions = (entries) =>
  entries.map(({ name }) => name ?? UNKNOWN_REGION_LABEL).join(', ');

const createValueCell = (value, format, note) => ({ value, text: format(value), note });

function createDatasetCell({ status, summary }, createCell) {
  if (summary) return createCell(summary);
  return status === 'loading' ? LOADING_CELL : MISSING_CELL;
}

const describeScope = ({ region, statRegion }) =>
  isDong(region) ? `${statRegion.nameKo} 전체 기준` : null;

function describeAgeMix(ageBands) {
  const bands = ageBands.filter(({ key, share }) => ['20', '30'].includes(key) && share !== null);
  return bands.length > 0 ? `20·30대 ${formatWholePercent(sumBy(bands, 'share'))}` : MISSING_VALUE;
}

function describeSexMix(sexes) {
  if (sexes.every(({ share }) => share === null)) return MISSING_VALUE;
  return sexes.map(({ share }) => formatInteger(share === null ? null : share * 100)).join(' : ');
}

const defineShareRow = (workplace, index, workplaces) => ({
  label: workplaces.length === 1 ? '거주 비율' : `${workplace.statRegion.nameKo} 직장인 거주 비율`,
  preference: 'highest',
  createCell: (column) =>
    createDatasetCell(column.residents[index], ({ workerShare }) =>
      createValueCell(workerShare, formatShare, describeScope(column)),
    ),
});

const defineMedianRow = (label, dealType) => ({
  label,
  preference: 'lowest',
  createCell: (column) =>
    createDatasetCell(column[dealType], (summary) =>
      createValueCell(summary.medianPriceManwon, formatPrice, describeTransactionCount(summary)),
    ),
});

const defineDistanceRow = (workplace, index, workplaces) => ({
  label: `${getWorkplaceLabel(workplace, workplaces)}까지 직선거리`,
  preference: 'lowest',
  createCell: ({ region }) =>
    createValueCell(computeNeighbourhoodDistanceM(region, workplace), (distanceM) =>
      distanceM === 0 ? SAME_AS_WORKPLACE_LABEL : formatDistance(distanceM),
    ),
});

const defineMixRow = (label, describeMix) => ({
  label,
  createCell: (column) =>
    createDatasetCell(column.residents[0], ({ mix }) => ({
      ...describeMix(mix),
      note: describeScope(column),
    })),
});

function defineRows(budget, workplaces) {
  const mixPrefix = workplaces.length === 1 ? '' : `${workplaces[0].statRegion.nameKo} 직장인 `;
  return [
    ...workplaces.map(defineShareRow),
    defineMedianRow('매매 중위가', 'purchase'),
    defineMedianRow(budget.excludesRenewals ? '전세 중위가 · 갱신 제외' : '전세 중위가', 'jeonse'),
    {
      label: '예산 내 단지',
      preference: 'highest',
      createCell: (column) =>
        createDatasetCell(column[budget.dealType], ({ matches }) =>
          createValueCell(matches.length, formatComplexCount),
        ),
    },
    {
      label: '역까지 평균 직선거리',
      preference: 'lowest',
      createCell: (column) =>
        createDatasetCell(column[budget.dealType], ({ matches }) =>
          createValueCell(computeAverageSubwayDistanceM(matches), formatDistance),
        ),
    },
    ...workplaces.map(defineDistanceRow),
    defineMixRow(`${mixPrefix}연령 구성`, ({ ageBands }) => ({
      text: describeAgeMix(ageBands),
      ageBands,
    })),
    defineMixRow(`${mixPrefix}남성 : 여성`, ({ sexes }) => ({ text: describeSexMix(sexes) })),
  ];
}

/**
 * Builds Compare's table as `{label, cells}` rows, for the screen and for sharing.
 * Cells that display the same text as the best value are marked `isBest`, unless all do.
 */
export function buildComparisonRows(columns, budget, workplaces) {
  return defineRows(budget, workplaces).map(({ label, preference, createCell }) => {
    const cells = columns.map((column) => (column.region ? createCell(column) : MISSING_CELL));
    const bestValue = findBestValue(
      cells.map((cell) => cell.value),
      preference,
    );
    const bestText = bestValue !== null && cells.find((cell) => cell.value === bestValue).text;
    const hasWorseCell = cells.some((cell) => cell.text !== bestText);
    return {
      label,
      cells: cells.map((cell) => ({ ...cell, isBest: hasWorseCell && cell.text === bestText })),
    };
  });
}
