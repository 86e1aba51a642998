import { useRankingRows } from '../../hooks/useHomeRows';
import { NO_DATA_MESSAGE } from '../../i18n/labels';
import { describePriceBasis, describeWorkerShareBasis } from '../../i18n/sourceText';
import BudgetSheet from '../budget/BudgetSheet';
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
    <>
      <HomeList
        page={page}
        nextPageLabel="다음 10개 순위 보기"
        footnote={`${describeWorkerShareBasis(page.residenceMonth)} ${describePriceBasis(page.priceMonth)}`}
        renderItem={({ item }) => <ResidenceCard {...item} topWorkerShare={page.topWorkerShare} />}
        ListHeaderComponent={RankingFilters}
        ListEmptyComponent={renderEmptyState()}
      />
      {budgetSheet.isOpen && (
        <BudgetSheet neighbourhoods={page.neighbourhoods} onClose={budgetSheet.close} />
      )}
    </>
  );
};

export default RankingView;
