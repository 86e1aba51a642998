import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRegionIndex } from '../../context/ReferenceDataContext';
import { useRecord } from '../../context/UserRecordsContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNeighbourhoodComplexes } from '../../hooks/useNeighbourhoodComplexes';
import { useStationLookup } from '../../hooks/useStationLookup';
import { describePriceBasis } from '../../i18n/sourceText';
import { space } from '../../theme';
import BudgetSheet from '../budget/BudgetSheet';
import NoMatchMessage from '../budget/NoMatchMessage';
import Footnote from '../common/Footnote';
import IconButton from '../common/IconButton';
import PageList from '../common/PageList';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import SkeletonCards from '../common/SkeletonCards';
import StackHeader from '../common/StackHeader';
import StateMessage from '../common/StateMessage';
import CompareToggleButton from '../compare/CompareToggleButton';
import ComplexCard from '../complex/ComplexCard';
import LoadErrorMessage from '../data/LoadErrorMessage';
import ComplexListControls from './ComplexListControls';
import DemographicsCard from './DemographicsCard';
import DongSelector from './DongSelector';

const NeighbourhoodDetail = ({ neighbourhood, onSelectRegion }) => {
  const statRegion = useRegionIndex().getStatRegion(neighbourhood);
  const budget = useRecord('budget');
  const getStation = useStationLookup();
  const budgetSheet = useDisclosure();
  const [sortOrder, setSortOrder] = useState('workplaceDistance');
  // Null while the search field is closed.
  const [queryText, setQueryText] = useState(null);
  const isSearching = queryText !== null;
  const { status, refMonth, summary, statRegionSummary, matches } = useNeighbourhoodComplexes(
    neighbourhood,
    {
      sortOrder,
      queryText: queryText ?? '',
    },
  );

  const renderMatch = useCallback(
    ({ item }) => <ComplexCard match={item} budget={budget} getStation={getStation} />,
    [budget, getStation],
  );

  function renderEmptyState() {
    if (status === 'loading') return <SkeletonCards />;
    if (status === 'failed') return <LoadErrorMessage />;
    if (summary.matches.length === 0) {
      return <NoMatchMessage neighbourhoods={[neighbourhood]} onEditBudget={budgetSheet.open} />;
    }
    return (
      <StateMessage
        icon="search-outline"
        title="검색 결과가 없습니다"
        hint={`${neighbourhood.nameKo}의 예산 내 단지에서만 찾습니다.`}
        isAboveKeyboard
      />
    );
  }

  const actions = (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'search-outline'}
        label={isSearching ? '검색 닫기' : '단지 검색'}
        onPress={() => setQueryText(isSearching ? null : '')}
      />
      <CompareToggleButton region={neighbourhood} />
    </>
  );
  const header = (
    <StackHeader title={statRegion.nameKo} actions={actions}>
      {isSearching && (
        <SearchField
          placeholder="단지 이름으로 찾기"
          autoFocus
          value={queryText}
          onChangeText={setQueryText}
        />
      )}
    </StackHeader>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {!isSearching && <DemographicsCard statRegion={statRegion} />}
      <View>
        {statRegionSummary && (
          <DongSelector
            statRegion={statRegion}
            matches={statRegionSummary.matches}
            selectedCode={neighbourhood.code}
            onSelect={onSelectRegion}
          />
        )}
        <ComplexListControls
          matchCount={summary ? summary.matches.length : null}
          sortOrder={sortOrder}
          onSortOrderChange={setSortOrder}
          onEditBudget={budgetSheet.open}
        />
      </View>
    </View>
  );
  const footnote = <Footnote>{describePriceBasis(refMonth)} 거리는 모두 직선거리입니다.</Footnote>;

  return (
    <Screen header={header}>
      <PageList
        data={matches}
        // Rows have no state, so a new order updates the mounted rows instead of replacing them.
        keyExtractor={(match, index) => String(index)}
        renderItem={renderMatch}
        initialNumToRender={4}
        windowSize={3}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={matches.length > 0 ? footnote : null}
      />
      {budgetSheet.isOpen && (
        <BudgetSheet neighbourhoods={[neighbourhood]} onClose={budgetSheet.close} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: { gap: space.cardGap },
});

export default NeighbourhoodDetail;
