import { StyleSheet, View } from 'react-native';

import { formatDistance } from '../../i18n/format';
import { palette, space } from '../../theme';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ThemedText from '../common/ThemedText';
import LineBadges from '../transit/LineBadges';
import { DISTANCE_ICONS } from './distanceIcons';

/** Three tiles in a row, or two rows of two when there is a second workplace. */
const DistanceTiles = ({ distances }) => {
  const columnCount = distances.length === 3 ? 3 : 2;

  return (
    <Card style={styles.card}>
      {distances.map(({ kind, label, distanceM, station }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${label} 직선 ${formatDistance(distanceM)}`}
          style={[
            styles.tile,
            { flexBasis: `${Math.floor(100 / columnCount)}%` },
            index % columnCount > 0 && styles.separated,
          ]}
        >
          <IconTile name={DISTANCE_ICONS[kind]} size={36} isRound />
          <ThemedText weight="bold">{formatDistance(distanceM)}</ThemedText>
          <ThemedText variant="caption" color="secondary" style={styles.label}>
            {kind === 'workplace' ? `${label} 직선` : label}
          </ThemedText>
          {station && <LineBadges lineNames={station.lineNames} style={styles.badges} />}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 0, rowGap: space.medium },
  tile: { alignItems: 'center', flexGrow: 1, gap: 2, paddingHorizontal: 6 },
  separated: { borderLeftColor: palette.outline, borderLeftWidth: 1 },
  label: { alignSelf: 'stretch', textAlign: 'center' },
  badges: { alignSelf: 'stretch', justifyContent: 'center' },
});

export default DistanceTiles;
