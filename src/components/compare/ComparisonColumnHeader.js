import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCompareToggle } from '../../hooks/useCompareDraft';
import { MAX_COMPACT_FONT_SCALE, palette, radii, sizes, space } from '../../theme';
import Icon from '../common/Icon';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';

const ComparisonColumnHeader = ({ code, name }) => {
  const navigation = useNavigation();
  const { toggleCompared } = useCompareToggle(code);

  return (
    <View testID="comparison-column" style={styles.header}>
      <Touchable
        style={styles.name}
        onPress={() => navigation.navigate('NeighbourhoodDetail', { regionCode: code })}
      >
        <ThemedText variant="detail" weight="bold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {name}
        </ThemedText>
      </Touchable>
      <Touchable aria-label={`${name} 빼기`} style={styles.removeButton} onPress={toggleCompared}>
        <Icon name="close" size={18} color="secondary" />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    backgroundColor: palette.card,
    borderRadius: radii.medium,
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
  },
  // The name extends under the empty part of the remove button's touch target.
  name: {
    flex: 1,
    justifyContent: 'center',
    marginRight: -20,
    paddingLeft: space.cardGap,
    paddingVertical: 2,
  },
  removeButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 6,
    width: sizes.touchTarget,
  },
});

export default ComparisonColumnHeader;
