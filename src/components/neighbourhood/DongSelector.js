import { useRegionIndex } from '../../context/ReferenceDataContext';
import { rankDongsByMatchCount } from '../../domain/neighbourhoods';
import { formatInteger } from '../../i18n/format';
import ChipRow from '../common/ChipRow';

/** 전체, then the dongs of `statRegion` by their number of `matches`. */
const DongSelector = ({ statRegion, matches, selectedCode, onSelect }) => {
  const dongCounts = rankDongsByMatchCount(statRegion, matches, useRegionIndex());
  const options = [
    { value: statRegion.code, label: `전체 ${formatInteger(matches.length)}` },
    ...dongCounts.map(({ dong, matchCount }) => ({
      value: dong.code,
      label: `${dong.nameKo} ${formatInteger(matchCount)}`,
    })),
  ];

  return <ChipRow label="동 선택" options={options} value={selectedCode} onChange={onSelect} />;
};

export default DongSelector;
