import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Rect } from 'react-native-svg';

import { TAGLINE } from '../../i18n/labels';
import { palette, radii, space } from '../../theme';
import FocusedStatusBar from '../common/FocusedStatusBar';
import Icon from '../common/Icon';
import ThemedText from '../common/ThemedText';

const SKYLINE_HEIGHT = 62;
const BUILDING_WIDTH = 24;
const BUILDING_PITCH = 28;
const BUILDING_HEIGHTS = [21, 38, 27, 51, 34, 61, 29, 46, 25, 39, 20];

/** The app's mark, name and tagline above a drawn skyline. */
const WelcomeHero = () => (
  <View style={[styles.hero, { paddingTop: useSafeAreaInsets().top + space.page }]}>
    <FocusedStatusBar style="light" />
    <View style={styles.mark}>
      <Icon name="home" size={34} color="accent" />
    </View>
    <ThemedText role="heading" variant="display" color="inverse">
      출근
      <ThemedText variant="display" color="accent">
        동네
      </ThemedText>
    </ThemedText>
    <ThemedText color="secondaryOnHeader">{TAGLINE}</ThemedText>
    <Svg width={BUILDING_HEIGHTS.length * BUILDING_PITCH} height={SKYLINE_HEIGHT}>
      {BUILDING_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={index * BUILDING_PITCH + 2}
          y={SKYLINE_HEIGHT - height}
          width={BUILDING_WIDTH}
          height={SKYLINE_HEIGHT + 4}
          rx={3}
          fill="none"
          stroke={palette.primary}
          strokeOpacity={0.45}
        />
      ))}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    backgroundColor: palette.header,
    borderBottomLeftRadius: 44,
    borderBottomRightRadius: 44,
    gap: 6,
    overflow: 'hidden',
  },
  mark: {
    alignItems: 'center',
    backgroundColor: palette.primary,
    borderRadius: radii.large,
    height: 60,
    justifyContent: 'center',
    width: 60,
  },
});

export default WelcomeHero;
