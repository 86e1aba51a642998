import { StyleSheet } from 'react-native';

import { isDong } from '../../domain/regions';
import { space } from '../../theme';
import IconTile from '../common/IconTile';
import TitleBlock from '../common/TitleBlock';
import Touchable from '../common/Touchable';
import LineBadges from '../transit/LineBadges';

function getEntryIcon({ region, station }) {
  if (station) return 'train-outline';
  return isDong(region) ? 'location-outline' : 'business-outline';
}

const SearchResultRow = ({ entry, accessory, ...props }) => (
  <Touchable style={styles.row} {...props}>
    <IconTile name={getEntryIcon(entry)} isRound />
    <TitleBlock title={entry.name} subtitle={entry.parentPath} />
    {entry.station && <LineBadges lineNames={entry.station.lineNames} style={styles.badges} />}
    {accessory}
  </Touchable>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, paddingVertical: space.cardGap },
  badges: { justifyContent: 'flex-end', maxWidth: '42%' },
});

export default SearchResultRow;
