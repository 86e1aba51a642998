import { useNavigation } from '@react-navigation/native';

import { useRecord } from '../../context/UserRecordsContext';
import { formatInteger } from '../../i18n/format';
import MenuRow from '../common/MenuRow';

const SavedComparisonsRow = () => {
  const navigation = useNavigation();
  const setCount = useRecord('comparisonSets', (sets) => sets.length);

  return (
    <MenuRow
      icon="bookmark-outline"
      title="저장한 비교"
      subtitle={`${formatInteger(setCount)}개`}
      onPress={() => navigation.navigate('SavedComparisons')}
    />
  );
};

export default SavedComparisonsRow;
