import ActionButton from '../../components/common/ActionButton';
import Footnote from '../../components/common/Footnote';
import HeroHeader from '../../components/common/HeroHeader';
import IconButton from '../../components/common/IconButton';
import PageScrollView from '../../components/common/PageScrollView';
import Screen from '../../components/common/Screen';
import StateMessage from '../../components/common/StateMessage';
import ComparisonColumnHeaders from '../../components/compare/ComparisonColumnHeaders';
import ComparisonTable from '../../components/compare/ComparisonTable';
import SaveComparisonDialog from '../../components/compare/SaveComparisonDialog';
import SavedComparisonsRow from '../../components/compare/SavedComparisonsRow';
import RetryCard from '../../components/data/RetryCard';
import { useRegionIndex } from '../../context/ReferenceDataContext';
import { useRecord } from '../../context/UserRecordsContext';
import { useComparisonColumns } from '../../hooks/useComparisonColumns';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useShare } from '../../hooks/useShare';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { describeBudgetFilters, describeBudgetPrice } from '../../i18n/budgetText';
import { buildComparisonRows } from '../../i18n/comparisonRows';
import { joinParts } from '../../i18n/format';
import { buildComparisonShareLines } from '../../i18n/shareText';
import { describePriceBasis, describeWorkerShareBasis } from '../../i18n/sourceText';

const CompareScreen = ({ navigation }) => {
  const regionIndex = useRegionIndex();
  const budget = useRecord('budget');
  const workplaces = useWorkplaces();
  const { status, columns, priceMonth, residenceMonth } = useComparisonColumns();
  const saveDialog = useDisclosure();
  const shareLines = useShare(priceMonth);
  const rows = buildComparisonRows(columns, budget, workplaces);
  const hasColumns = columns.length > 0;

  const shareComparison = () =>
    shareLines(buildComparisonShareLines({ columns, rows, budget, workplaces, regionIndex }));

  const actions = hasColumns && (
    <>
      <IconButton
        icon="share-outline"
        label="비교 공유"
        isOnHeader
        disabled={status === 'loading'}
        onPress={shareComparison}
      />
      <IconButton icon="bookmark-outline" label="비교 저장" isOnHeader onPress={saveDialog.open} />
    </>
  );
  const workplaceNames = workplaces.map((workplace) => workplace.pointName).join(', ');
  const header = (
    <HeroHeader
      overline={joinParts(`${workplaceNames} 직장`, describeBudgetPrice(budget))}
      title="동네 비교"
      actions={actions}
    >
      <ComparisonColumnHeaders columns={columns} />
    </HeroHeader>
  );

  return (
    <Screen header={header}>
      <PageScrollView>
        {hasColumns && status === 'failed' && <RetryCard />}
        {hasColumns ? (
          <>
            <ComparisonTable columns={columns} rows={rows} />
            <Footnote>
              파란 칸은 그 항목에서 가장 유리한 값입니다. 적용한 조건:{' '}
              {describeBudgetFilters(budget)}. {describeWorkerShareBasis(residenceMonth)}{' '}
              {describePriceBasis(priceMonth)}
            </Footnote>
          </>
        ) : (
          <StateMessage
            icon="git-compare-outline"
            title="비교할 동네를 추가하세요"
            hint="최대 3개까지 나란히 볼 수 있습니다."
          >
            <ActionButton label="동네 보러 가기" onPress={() => navigation.navigate('Home')} />
          </StateMessage>
        )}
        <SavedComparisonsRow />
      </PageScrollView>
      {saveDialog.isOpen && <SaveComparisonDialog columns={columns} onClose={saveDialog.close} />}
    </Screen>
  );
};

export default CompareScreen;
