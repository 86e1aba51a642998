import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, palette, sizes, space } from '../../theme';
import Row from './Row';
import ThemedText from './ThemedText';

/** The white bar at the top of a stacked screen. `children` are displayed below the title. */
const TitleBar = ({ title, leading, trailing, children }) => (
  <View style={[styles.container, { paddingTop: useSafeAreaInsets().top }]}>
    <Row gap={0} style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <ThemedText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </Row>
    {children && <View style={styles.content}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    backgroundColor: palette.card,
    borderBottomColor: palette.outline,
    borderBottomWidth: 1,
  },
  bar: { minHeight: 50, paddingHorizontal: 6 },
  side: { flex: 1, flexDirection: 'row', minWidth: sizes.touchTarget },
  trailing: { justifyContent: 'flex-end' },
  title: { textAlign: 'center' },
  content: { paddingBottom: space.cardGap, paddingHorizontal: space.page },
});

export default TitleBar;
