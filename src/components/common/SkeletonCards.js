import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import Card from './Card';
import Divider from './Divider';
import Row from './Row';
import Skeleton from './Skeleton';

/** Placeholders in the shape of list cards: a title, a price, a detail line and a footer. */
const SkeletonCards = ({ count = 3 }) => (
  <View accessible role="progressbar" aria-label="불러오는 중" style={styles.list}>
    {times(count, (index) => (
      <Card key={index} aria-hidden style={styles.card}>
        <Row isSpread>
          <Skeleton width="42%" height={20} />
          <Skeleton width="16%" height={20} />
        </Row>
        <Skeleton width="30%" height={24} />
        <Skeleton width="72%" />
        <Divider />
        <Skeleton width="58%" />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: space.cardGap },
  card: { gap: space.cardGap },
});

export default SkeletonCards;
