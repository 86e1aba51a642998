import { josa } from 'es-hangul';

import { computeNeighbourhoodDistanceM } from '../domain/comparison';
import { formatDistance, joinParts } from './format';
import { AGE_BAND_LABELS, SAME_AS_WORKPLACE_LABEL, SEX_LABELS } from './labels';

function describeWorkplacePoint({ district, dong, station }) {
  if (station) return '역은 직장까지 거리를 잴 때만 씁니다.';
  if (dong?.centroidLat === null) {
    return `${josa(dong.nameKo, '은/는')} 위치 정보가 없어 ${district.nameKo} 중심에서 거리를 잽니다.`;
  }
  return '동은 직장까지 거리를 잴 때만 씁니다.';
}

export const describeWorkplaceScope = (workplace) =>
  `거주 통계는 ${workplace.statRegion.nameKo} 전체 기준입니다. ${describeWorkplacePoint(workplace)}`;

/** 30대 여성. Empty for all workers. */
export const describeDemographic = ({ ageBand, sex }) =>
  [ageBand !== 'all' && AGE_BAND_LABELS[ageBand], sex !== 'all' && SEX_LABELS[sex]]
    .filter(Boolean)
    .join(' ');

/** 직장 when there is one workplace, otherwise the name that tells `workplace` from the other. */
export const getWorkplaceLabel = (workplace, workplaces) =>
  workplaces.length === 1 ? '직장' : workplace.pointName;

/** 직장까지 직선 2.2 km, or with two workplaces 여의도동 5.1 km · 역삼동 4.9 km */
export function describeNeighbourhoodDistances(neighbourhood, workplaces) {
  return joinParts(
    ...workplaces.map((workplace) => {
      const distanceM = computeNeighbourhoodDistanceM(neighbourhood, workplace);
      if (distanceM === 0) return SAME_AS_WORKPLACE_LABEL;
      const label = workplaces.length === 1 ? '직장까지 직선' : workplace.pointName;
      return `${label} ${formatDistance(distanceM)}`;
    }),
  );
}
