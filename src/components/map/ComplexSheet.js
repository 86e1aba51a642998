import { useNavigation } from '@react-navigation/native';

import { useComplex } from '../../hooks/useComplex';
import { REMOVED_COMPLEX_MESSAGE } from '../../i18n/labels';
import ActionButton from '../common/ActionButton';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import ComplexPriceSummary from '../complex/ComplexPriceSummary';
import InlineRetry from '../data/InlineRetry';
import MapSheet from './MapSheet';

const ComplexSheet = ({ complexId, ...sheetProps }) => {
  const navigation = useNavigation();
  const { status, complex, address, refMonth } = useComplex(complexId);

  const actions = (
    <ActionButton
      label="단지 정보 보기"
      variant="tinted"
      disabled={!complex}
      onPress={() => navigation.navigate('ComplexDetail', { complexId })}
    />
  );

  return (
    <MapSheet actions={actions} {...sheetProps}>
      {status === 'loading' && (
        <>
          <Skeleton width="55%" height={42} />
          <Skeleton width="40%" height={44} />
          <Skeleton width="80%" height={18} />
        </>
      )}
      {status === 'failed' && <InlineRetry />}
      {status === 'ready' && !complex && <ThemedText>{REMOVED_COMPLEX_MESSAGE}</ThemedText>}
      {complex && <ComplexPriceSummary complex={complex} address={address} refMonth={refMonth} />}
    </MapSheet>
  );
};

export default ComplexSheet;
