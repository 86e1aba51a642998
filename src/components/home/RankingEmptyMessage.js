import { useRecord, useRecordStore } from '../../context/UserRecordsContext';
import { ALL_WORKERS } from '../../domain/residences';
import { describeDemographic } from '../../i18n/workplaceText';
import ActionButton from '../common/ActionButton';
import StateMessage from '../common/StateMessage';

/** Explains why the statistics have no row for the selected age band and sex. */
const RankingEmptyMessage = () => {
  const store = useRecordStore();
  const filter = useRecord('homeFilter');
  const demographicText = describeDemographic(filter);

  if (filter.ageBand === '60+') {
    return (
      <StateMessage
        icon="people-outline"
        title="60대 이상 통계가 없습니다"
        hint="국민연금 직장·거주지 통계는 59세까지만 공개됩니다."
      >
        <ActionButton
          label="전체 연령 보기"
          onPress={() => store.mergeRecord('homeFilter', { ageBand: 'all' })}
        />
      </StateMessage>
    );
  }

  return (
    <StateMessage
      icon="people-outline"
      title={`${demographicText || '이 지역의'} 통계가 없습니다`}
      hint="인원이 적은 항목은 공개되지 않습니다."
    >
      {demographicText !== '' && (
        <ActionButton
          label="전체 직장인 보기"
          onPress={() => store.mergeRecord('homeFilter', ALL_WORKERS)}
        />
      )}
    </StateMessage>
  );
};

export default RankingEmptyMessage;
