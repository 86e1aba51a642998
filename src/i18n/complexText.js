import { computeDistanceM, getDisplayedStop } from '../domain/distance';
import { formatUnitCount, formatYear, joinParts } from './format';
import { BUILDING_TYPE_LABELS, MISSING_VALUE } from './labels';
import { getWorkplaceLabel } from './workplaceText';

/** 아파트 · 1979년 · 4,424세대. A missing value keeps its label: 세대수 — */
export const describeComplexFacts = ({ type, buildYear, units }) =>
  joinParts(
    BUILDING_TYPE_LABELS[type],
    buildYear === null ? `건축 연도 ${MISSING_VALUE}` : formatYear(buildYear),
    units === null ? `세대수 ${MISSING_VALUE}` : formatUnitCount(units),
  );

/** The distances to the nearest station, the nearest bus stop and each workplace, with labels. */
export function listComplexDistances(complex, workplaces, getStation) {
  const subway = getDisplayedStop(complex.nearestSubway);
  const busStop = getDisplayedStop(complex.nearestBusStop);
  const station = getStation(subway);

  return [
    {
      kind: 'subway',
      label: station ? `${station.name}역` : '지하철역',
      shortLabel: station?.name,
      distanceM: subway?.distanceM,
      station,
    },
    { kind: 'bus', label: busStop?.name ?? '버스 정류장', distanceM: busStop?.distanceM },
    ...workplaces.map((workplace) => ({
      kind: 'workplace',
      label: `${getWorkplaceLabel(workplace, workplaces)}까지`,
      shortLabel: workplaces.length > 1 ? workplace.pointName : undefined,
      distanceM: computeDistanceM(complex, workplace.point),
    })),
  ];
}
