import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { getSubwayLineStyle } from '../../theme/subwayLines';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';

const BADGE_GAP = 2;

const LineBadges = ({ lineNames, style }) => (
  <Row gap={BADGE_GAP} wraps style={[styles.badges, style]}>
    {lineNames.map((lineName) => {
      const { label, fill, textColor } = getSubwayLineStyle(lineName);
      return (
        <View
          key={lineName}
          accessible
          role="img"
          aria-label={lineName}
          style={[styles.badge, { backgroundColor: fill }]}
        >
          <ThemedText
            weight="bold"
            maxFontSizeMultiplier={1}
            style={[styles.label, { color: textColor }]}
          >
            {label}
          </ThemedText>
        </View>
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  badges: { flexShrink: 1, rowGap: BADGE_GAP },
  badge: { borderRadius: radii.pill, minWidth: 18, paddingHorizontal: 5 },
  label: { fontSize: 11, lineHeight: 18, textAlign: 'center' },
});

export default LineBadges;
