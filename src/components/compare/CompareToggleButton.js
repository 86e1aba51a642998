import { useCompareToggle } from '../../hooks/useCompareDraft';
import { showToast } from '../../services/toasts';
import IconButton from '../common/IconButton';

/** The icon has no visible label, so a toast names the neighbourhood that it added. */
const CompareToggleButton = ({ region }) => {
  const { isCompared, toggleCompared } = useCompareToggle(region.code, {
    onAdded: () => showToast('info', '비교에 추가했습니다', region.nameKo),
  });

  return (
    <IconButton
      role="checkbox"
      aria-checked={isCompared}
      label={`${region.nameKo} 비교`}
      icon={isCompared ? 'checkmark-circle' : 'add-circle-outline'}
      color="primary"
      onPress={toggleCompared}
    />
  );
};

export default CompareToggleButton;
