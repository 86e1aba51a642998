import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useRecord } from '../../context/UserRecordsContext';
import { formatPrice } from '../../i18n/format';
import { describeNeighbourhoodMedian } from '../../i18n/priceText';
import { sizes, space } from '../../theme';
import Card from '../common/Card';
import Row from '../common/Row';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';
import CompareToggleChip from '../compare/CompareToggleChip';

/**
 * One row of Home: `heading`, the median with the compare toggle, and `footer`.
 * The whole card opens the neighbourhood. Screen readers get the heading as that button, because
 * they cannot reach the controls inside an accessible element.
 */
const NeighbourhoodCard = ({ region, status, summary, heading, footer }) => {
  const navigation = useNavigation();
  const dealType = useRecord('budget', (budget) => budget.dealType);
  const openDetail = () => navigation.navigate('NeighbourhoodDetail', { regionCode: region.code });

  return (
    <Card
      testID="neighbourhood-card"
      role="none"
      accessible={false}
      style={[styles.card, footer && styles.cardWithFooter]}
      onPress={openDetail}
    >
      <Touchable style={styles.heading} onPress={openDetail}>
        {heading}
      </Touchable>
      <Row isSpread>
        <View style={styles.price}>
          <ThemedText variant="caption" color="secondary">
            {describeNeighbourhoodMedian(dealType, summary)}
          </ThemedText>
          {status === 'loading' ? (
            <Skeleton width={96} height={26} />
          ) : (
            <ThemedText variant="subtitle">{formatPrice(summary?.medianPriceManwon)}</ThemedText>
          )}
        </View>
        <CompareToggleChip region={region} />
      </Row>
      {footer}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.cardGap },
  cardWithFooter: { paddingBottom: 2 },
  heading: { gap: space.cardGap, minHeight: sizes.touchTarget },
  price: { flex: 1 },
});

export default NeighbourhoodCard;
