import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Rect } from 'react-native-svg';

import { APP_NAME, TAGLINE } from '../../i18n/labels';
import { palette, space } from '../../theme';
import FocusedStatusBar from '../common/FocusedStatusBar';
import HeroHeader from '../common/HeroHeader';
import ThemedText from '../common/ThemedText';
import AppMark from './AppMark';

const SKYLINE_HEIGHT = 62;
const BUILDING_WIDTH = 24;
const BUILDING_PITCH = 28;
const BUILDING_HEIGHTS = [21, 38, 27, 51, 34, 61, 29, 46, 25, 39, 20];

const SHORT_WINDOW_HEIGHT = 780;

/** The app's mark, name and tagline. A short screen gets a plain header, so the notices fit. */
const WelcomeHero = () => {
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  if (isShortWindow) return <HeroHeader overline={TAGLINE} title={APP_NAME} />;

  return (
    <View style={[styles.hero, { paddingTop: insets.top + space.page }]}>
      <FocusedStatusBar style="light" />
      <AppMark />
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
};

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    backgroundColor: palette.header,
    borderBottomLeftRadius: 44,
    borderBottomRightRadius: 44,
    gap: 6,
    overflow: 'hidden',
  },
});

export default WelcomeHero;
