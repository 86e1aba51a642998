import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, palette, space } from '../../theme';
import FocusedStatusBar from './FocusedStatusBar';
import Row from './Row';
import ThemedText from './ThemedText';

const NARROW_WINDOW_WIDTH = 360;

/** The navy block at the top of a main screen. */
const HeroHeader = ({ overline, title, actions, children }) => {
  const insets = useSafeAreaInsets();
  const titleVariant = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'subtitle' : 'title';

  return (
    <View style={[styles.header, { paddingTop: insets.top + space.cardGap }]}>
      <FocusedStatusBar style="light" />
      <Row>
        <View style={styles.titles}>
          <ThemedText variant="caption" weight="semibold" color="accent">
            {overline}
          </ThemedText>
          <ThemedText
            role="heading"
            variant={titleVariant}
            color="inverse"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </ThemedText>
        </View>
        {actions}
      </Row>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { backgroundColor: palette.header, gap: 12, padding: space.page },
  titles: { flex: 1 },
});

export default HeroHeader;
