import { useRecordStore, useSetting } from '../../context/UserRecordsContext';
import SwitchRow from '../common/SwitchRow';

const AnalyticsSwitchRow = ({ subtitle }) => {
  const store = useRecordStore();

  return (
    <SwitchRow
      icon="bar-chart-outline"
      title="익명 이용 통계 보내기"
      subtitle={subtitle}
      isOn={useSetting('analyticsEnabled')}
      onChange={(analyticsEnabled) => store.mergeRecord('settings', { analyticsEnabled })}
    />
  );
};

export default AnalyticsSwitchRow;
