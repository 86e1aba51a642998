import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useRegionIndex } from '../../context/ReferenceDataContext';
import { rankDongsByMatchCount } from '../../domain/neighbourhoods';
import { formatComplexCount, formatInteger } from '../../i18n/format';
import { sizes } from '../../theme';
import Row from '../common/Row';
import Skeleton from '../common/Skeleton';
import Tag from '../common/Tag';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';

const DONG_COUNT = 2;

/** The number of complexes in budget and the dongs with the most; a placeholder while loading. */
const TopDongLinks = ({ statRegion, summary }) => {
  const navigation = useNavigation();
  const regionIndex = useRegionIndex();
  if (!summary) {
    return (
      <Row style={styles.row}>
        <Skeleton width="70%" />
      </Row>
    );
  }

  const topDongs = rankDongsByMatchCount(statRegion, summary.matches, regionIndex)
    .slice(0, DONG_COUNT)
    .filter(({ matchCount }) => matchCount > 0);

  return (
    <Row gap={6} wraps style={styles.row}>
      <ThemedText variant="caption" weight="bold">
        예산 내 {formatComplexCount(summary.matches.length)}
      </ThemedText>
      {topDongs.map(({ dong, matchCount }) => (
        <Touchable
          key={dong.code}
          aria-label={`${dong.nameKo}, 예산 내 ${formatComplexCount(matchCount)}`}
          style={styles.link}
          onPress={() => navigation.navigate('NeighbourhoodDetail', { regionCode: dong.code })}
        >
          <Tag label={`${dong.nameKo} ${formatInteger(matchCount)}`} />
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignContent: 'center', minHeight: sizes.touchTarget },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
});

export default TopDongLinks;
