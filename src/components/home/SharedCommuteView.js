import { useSharedCommuteRows } from '../../hooks/useHomeRows';
import { describePriceBasis } from '../../i18n/sourceText';
import NoMatchMessage from '../budget/NoMatchMessage';
import Footnote from '../common/Footnote';
import SkeletonCards from '../common/SkeletonCards';
import HomeList from './HomeList';
import SharedCommuteCard from './SharedCommuteCard';

const SharedCommuteView = ({ budgetSheet }) => {
  const page = useSharedCommuteRows();

  return (
    <HomeList
      page={page}
      budgetSheet={budgetSheet}
      nextPageLabel="더 먼 동네 보기"
      footnote={`거리는 동의 중심에서 잰 직선거리입니다. ${describePriceBasis(page.priceMonth)}`}
      renderItem={({ item }) => <SharedCommuteCard {...item} />}
      ListHeaderComponent={<Footnote>두 직장 중 먼 쪽까지의 거리가 짧은 순서입니다.</Footnote>}
      ListEmptyComponent={
        page.isPageLoading ? (
          <SkeletonCards />
        ) : (
          <NoMatchMessage neighbourhoods={page.neighbourhoods} onEditBudget={budgetSheet.open} />
        )
      }
    />
  );
};

export default SharedCommuteView;
