import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';

import { useRegionIndex } from '../../context/ReferenceDataContext';
import { resolveComparedCodes } from '../../domain/comparison';
import { useCompareDraft } from '../../hooks/useCompareDraft';
import { useComparisonSets } from '../../hooks/useComparisonSets';
import { useDisclosure } from '../../hooks/useDisclosure';
import { describeComparedRegions } from '../../i18n/comparisonRows';
import { formatMonthAndDay } from '../../i18n/format';
import Dialog from '../common/Dialog';
import SavedItemCard from '../common/SavedItemCard';
import ThemedText from '../common/ThemedText';

const ComparisonSetCard = ({ set }) => {
  const navigation = useNavigation();
  const draft = useCompareDraft();
  const entries = resolveComparedCodes(set.regionCodes, useRegionIndex());
  const { openComparisonSet, deleteComparisonSet } = useComparisonSets();
  const replaceDialog = useDisclosure();
  const deleteDialog = useDisclosure();
  const wouldReplaceDraft = draft.length > 0 && !isEqual(draft, entries);

  function openSet() {
    replaceDialog.close();
    openComparisonSet(set);
    navigation.popTo('Tabs', { screen: 'Compare' });
  }

  return (
    <>
      <SavedItemCard
        name={set.name}
        onOpen={wouldReplaceDraft ? replaceDialog.open : openSet}
        onDelete={deleteDialog.open}
      >
        <ThemedText variant="heading">{set.name}</ThemedText>
        <ThemedText variant="detail" color="body">
          {describeComparedRegions(entries)}
        </ThemedText>
        <ThemedText variant="caption" color="secondary">
          {formatMonthAndDay(set.createdAt)} 저장
        </ThemedText>
      </SavedItemCard>
      {replaceDialog.isOpen && (
        <Dialog
          icon="git-compare-outline"
          title="비교 중인 동네를 바꿀까요?"
          message={`지금 비교 중인 ${describeComparedRegions(draft)} 대신 저장한 비교를 엽니다.`}
          confirmLabel="열기"
          onConfirm={openSet}
          onCancel={replaceDialog.close}
        />
      )}
      {deleteDialog.isOpen && (
        <Dialog
          icon="trash-outline"
          title="저장한 비교를 삭제할까요?"
          message={set.name}
          confirmLabel="삭제"
          isDestructive
          onConfirm={() => deleteComparisonSet(set)}
          onCancel={deleteDialog.close}
        />
      )}
    </>
  );
};

export default ComparisonSetCard;
