import { useCompareToggle } from '../../hooks/useCompareDraft';
import Icon from '../common/Icon';
import SearchResultRow from '../search/SearchResultRow';

const CompareSearchRow = ({ entry, onAdded }) => {
  const { isCompared, toggleCompared } = useCompareToggle(entry.region.code, { onAdded });

  return (
    <SearchResultRow
      entry={entry}
      role="checkbox"
      aria-checked={isCompared}
      accessory={<Icon name={isCompared ? 'checkmark-circle' : 'add-circle-outline'} size={26} />}
      onPress={toggleCompared}
    />
  );
};

export default CompareSearchRow;
