import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPARED_NEIGHBOURHOODS } from '../../domain/comparison';
import { UNKNOWN_REGION_LABEL } from '../../i18n/labels';
import { MAX_COMPACT_FONT_SCALE, palette, radii, sizes, space } from '../../theme';
import Icon from '../common/Icon';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';
import ComparisonColumnHeader from './ComparisonColumnHeader';

/** One header for each column, then an add button below MAX_COMPARED_NEIGHBOURHOODS. */
const ComparisonColumnHeaders = ({ columns }) => {
  const navigation = useNavigation();

  return (
    <View style={styles.headers}>
      {columns.map(({ code, name }) => (
        <ComparisonColumnHeader key={code} code={code} name={name ?? UNKNOWN_REGION_LABEL} />
      ))}
      {columns.length < MAX_COMPARED_NEIGHBOURHOODS && (
        <Touchable
          style={styles.addButton}
          onPress={() => navigation.navigate('NeighbourhoodSearch')}
        >
          <Icon name="add" size={16} color="secondaryOnHeader" />
          <ThemedText
            variant="detail"
            color="secondaryOnHeader"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            동네 추가
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  headers: { flexDirection: 'row', gap: 6 },
  addButton: {
    alignItems: 'center',
    borderColor: palette.secondary,
    borderRadius: radii.medium,
    borderStyle: 'dashed',
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
    gap: space.tiny,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
});

export default ComparisonColumnHeaders;
