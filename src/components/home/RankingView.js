import { useRankingRows } from '../../hooks/useHomeRows';
import { NO_DATA_MESSAGE } from '../../i18n/labels';
import { describePriceBasis, describeWorkerShareBasis } from '../../i18n/sourceText';
import NoMatchMessage from '../budget/NoMatchMessage';
import SkeletonCards from '../common/SkeletonCards';
import LoadErrorMessage from '../data/LoadErrorMessage';
import HomeList from './HomeList';
import RankingEmptyMessage from './RankingEmptyMessage';
import RankingFilters from './RankingFilters';
import ResidenceCard from './ResidenceCard';

const RankingView = ({ budgetSheet }) => {
  const page = useRankingRows();

  function renderEmptyState() {
    if (page.status === 'loading') return <SkeletonCards />;
    if (page.status === 'failed') return <LoadErrorMessage title={NO_DATA_MESSAGE} />;
    if (page.neighbourhoods.length === 0) return <RankingEmptyMessage />;
    return <NoMatchMessage neighbourhoods={page.neighbourhoods} onEditBudget={budgetSheet.open} />;
  }

  return (
    <HomeList
      page={page}
      budgetSheet={budgetSheet}
      nextPageLabel="다음 10개 순위 보기"
      footnote={`${describeWorkerShareBasis(page.residenceMonth)} ${describePriceBasis(page.priceMonth)}`}
      renderItem={({ item }) => <ResidenceCard {...item} topWorkerShare={page.topWorkerShare} />}
      ListHeaderComponent={RankingFilters}
      ListEmptyComponent={renderEmptyState()}
    />
  );
};

export default RankingView;
