import PageList from '../../components/common/PageList';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import StateMessage from '../../components/common/StateMessage';
import ComparisonSetCard from '../../components/compare/ComparisonSetCard';
import { useComparisonSets } from '../../hooks/useComparisonSets';

const SavedComparisonsScreen = () => (
  <Screen header={<StackHeader title="저장한 비교" />}>
    <PageList
      data={useComparisonSets().comparisonSets}
      renderItem={({ item }) => <ComparisonSetCard set={item} />}
      ListEmptyComponent={
        <StateMessage
          icon="bookmark-outline"
          title="저장한 비교가 없습니다"
          hint="비교 탭에서 책갈피를 누르면 여기에 모입니다."
        />
      }
    />
  </Screen>
);

export default SavedComparisonsScreen;
