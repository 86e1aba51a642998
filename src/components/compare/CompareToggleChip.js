import { useCompareToggle } from '../../hooks/useCompareDraft';
import Chip from '../common/Chip';

const CompareToggleChip = ({ region }) => {
  const { isCompared, toggleCompared } = useCompareToggle(region.code);

  return (
    <Chip
      role="checkbox"
      aria-label={`${region.nameKo} 비교`}
      label={isCompared ? '비교 중' : '비교'}
      icon={isCompared ? 'checkmark' : 'add'}
      isSelected={isCompared}
      onPress={toggleCompared}
    />
  );
};

export default CompareToggleChip;
