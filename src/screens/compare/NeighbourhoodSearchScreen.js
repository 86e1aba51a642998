import { useState } from 'react';

import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import StackHeader from '../../components/common/StackHeader';
import CompareSearchRow from '../../components/compare/CompareSearchRow';
import SearchResultList from '../../components/search/SearchResultList';
import { useNeighbourhoodSearch } from '../../hooks/useRegionSearch';

const NeighbourhoodSearchScreen = ({ navigation }) => {
  const [queryText, setQueryText] = useState('');
  const entries = useNeighbourhoodSearch(queryText);

  const header = (
    <StackHeader title="비교할 동네 찾기">
      <SearchField
        placeholder="구, 동 이름으로 찾기"
        autoFocus
        value={queryText}
        onChangeText={setQueryText}
      />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <SearchResultList
        entries={entries}
        renderEntry={(entry) => <CompareSearchRow entry={entry} onAdded={navigation.goBack} />}
      />
    </Screen>
  );
};

export default NeighbourhoodSearchScreen;
