import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useRegionIndex } from '../../context/ReferenceDataContext';
import ActionButton from '../common/ActionButton';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';
import CompareToggleChip from '../compare/CompareToggleChip';
import DensityFigures from './DensityFigures';
import MapSheet from './MapSheet';
import ResidenceFigures from './ResidenceFigures';

/** A district in a group links to the group, and its residence figures are the group's. */
const RegionSheet = ({ regionCode, showsResidents, ...sheetProps }) => {
  const navigation = useNavigation();
  const regionIndex = useRegionIndex();
  const region = regionIndex.resolveRegion(regionCode);
  if (!region) return null;

  const neighbourhood = regionIndex.resolveNeighbourhood(regionCode);
  const actions = (
    <Row>
      <ActionButton
        label={`${neighbourhood === region ? '이 지역' : neighbourhood.nameKo} 단지 보기`}
        variant="tinted"
        style={styles.link}
        onPress={() =>
          navigation.navigate('NeighbourhoodDetail', { regionCode: neighbourhood.code })
        }
      />
      <CompareToggleChip region={neighbourhood} />
    </Row>
  );

  return (
    <MapSheet actions={actions} {...sheetProps}>
      <ThemedText role="heading" variant="subtitle">
        {regionIndex.getPath(showsResidents ? neighbourhood : region)}
      </ThemedText>
      {showsResidents ? <ResidenceFigures region={region} /> : <DensityFigures region={region} />}
    </MapSheet>
  );
};

const styles = StyleSheet.create({
  link: { flex: 1 },
});

export default RegionSheet;
