import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useComplex } from '../../hooks/useComplex';
import { BUILDING_TYPE_LABELS, REMOVED_COMPLEX_MESSAGE } from '../../i18n/labels';
import ActionButton from '../common/ActionButton';
import ChipRow from '../common/ChipRow';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import ComplexPriceSummary from '../complex/ComplexPriceSummary';
import InlineRetry from '../data/InlineRetry';
import MapSheet from './MapSheet';

const toOption = ({ id, name, type }) => ({
  value: id,
  label: `${name} · ${BUILDING_TYPE_LABELS[type]}`,
});

/** The markers of complexes on one parcel cover each other, so the sheet offers all of them. */
const ComplexSheet = ({ pressedComplexId, ...sheetProps }) => {
  const navigation = useNavigation();
  const [choiceByPressedId, setChoiceByPressedId] = useState({});
  const complexId = choiceByPressedId[pressedComplexId] ?? pressedComplexId;
  const { status, complex, address, refMonth, dongComplexes } = useComplex(complexId);
  const markerComplexes = dongComplexes.filter(
    ({ lat, lng }) => lat === complex?.lat && lng === complex?.lng,
  );

  const actions = (
    <>
      {markerComplexes.length > 1 && (
        <ChipRow
          label="같은 위치의 단지"
          options={markerComplexes.map(toOption)}
          value={complex.id}
          onChange={(id) => setChoiceByPressedId({ [pressedComplexId]: id })}
        />
      )}
      <ActionButton
        label="단지 정보 보기"
        variant="tinted"
        disabled={!complex}
        onPress={() => navigation.navigate('ComplexDetail', { complexId })}
      />
    </>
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
