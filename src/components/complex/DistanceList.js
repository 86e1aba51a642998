import { StyleSheet } from 'react-native';

import { formatDistance } from '../../i18n/format';
import { space } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';
import LineBadges from '../transit/LineBadges';
import { DISTANCE_ICONS } from './distanceIcons';

/** A complex's distances on one line of a list row. */
const DistanceList = ({ distances }) => (
  <Row gap={12} wraps style={styles.list}>
    {distances.map(({ kind, label, shortLabel, distanceM, station }, index) => (
      <Row key={index} gap={space.tiny} style={styles.item}>
        {station ? (
          <LineBadges lineNames={station.lineNames} />
        ) : (
          <Icon name={DISTANCE_ICONS[kind]} size={15} />
        )}
        <ThemedText
          aria-label={`${label} ${formatDistance(distanceM)}`}
          variant="caption"
          color="body"
        >
          {shortLabel && `${shortLabel} `}
          {formatDistance(distanceM)}
        </ThemedText>
      </Row>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  list: { rowGap: 6 },
  item: { maxWidth: '100%' },
});

export default DistanceList;
