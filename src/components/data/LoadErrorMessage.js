import { useDataRefresh } from '../../hooks/useDataRefresh';
import { PARTITION_UNAVAILABLE_MESSAGE, RETRY_LABEL } from '../../i18n/labels';
import ActionButton from '../common/ActionButton';
import StateMessage from '../common/StateMessage';

const LoadErrorMessage = ({ title = PARTITION_UNAVAILABLE_MESSAGE }) => {
  const { refreshData, isRefreshing } = useDataRefresh();

  return (
    <StateMessage
      icon="cloud-offline-outline"
      title={title}
      hint="인터넷 연결을 확인한 뒤 다시 시도해 주세요."
    >
      <ActionButton label={RETRY_LABEL} isBusy={isRefreshing} onPress={refreshData} />
    </StateMessage>
  );
};

export default LoadErrorMessage;
