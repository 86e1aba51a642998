import { useRecord } from '../../context/UserRecordsContext';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { describeDemographic } from '../../i18n/workplaceText';
import MenuRow from '../common/MenuRow';

const FlowPanel = ({ flows }) => {
  const [{ statRegion }] = useWorkplaces();
  const demographicText = describeDemographic(useRecord('homeFilter'));
  const subject = [statRegion.nameKo, demographicText, '직장인의'].filter(Boolean).join(' ');
  const ringHint = flows.some((flow) => flow.isRing) ? ' 고리는 직장과 같은 지역입니다.' : '';

  if (flows.length === 0) {
    return (
      <MenuRow
        title={`${subject} 거주 통계가 없습니다`}
        subtitle="홈에서 연령대나 성별을 바꿔 보세요."
      />
    );
  }

  return (
    <MenuRow
      title={`${subject} 거주지 상위 ${flows.length}곳`}
      subtitle={`선이 굵을수록 많이 삽니다. 실제 경로는 아닙니다.${ringHint}`}
    />
  );
};

export default FlowPanel;
