import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../i18n/format';
import { MAX_COMPACT_FONT_SCALE, palette, radii } from '../../theme';
import ThemedText from '../common/ThemedText';

const RankBadge = ({ rank, style }) => (
  <View style={[styles.badge, style]}>
    <ThemedText
      variant="detail"
      weight="bold"
      color="accent"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {formatInteger(rank)}
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: palette.header,
    borderRadius: radii.small,
    height: 32,
    justifyContent: 'center',
    width: 32,
  },
});

export default RankBadge;
