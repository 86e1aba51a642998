import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLatestTransaction } from '../../domain/complexPrices';
import { getSizeM2 } from '../../domain/transactionFilter';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { listComplexDistances } from '../../i18n/complexText';
import { formatArea, formatDate, formatPrice, joinParts } from '../../i18n/format';
import { describeTransactionCount } from '../../i18n/priceText';
import { space } from '../../theme';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Row from '../common/Row';
import Tag from '../common/Tag';
import ThemedText from '../common/ThemedText';
import ComplexTitle from './ComplexTitle';
import DistanceList from './DistanceList';

const ComplexCard = ({ match, budget, getStation }) => {
  const navigation = useNavigation();
  const workplaces = useWorkplaces();
  const { complex, sizeM2 } = match;
  const latest = findLatestTransaction(match, budget);

  return (
    <Card
      testID="complex-card"
      style={styles.card}
      onPress={() => navigation.navigate('ComplexDetail', { complexId: complex.id, sizeM2 })}
    >
      <View style={styles.summary}>
        <ComplexTitle name={complex.name} type={complex.type} />
        <Row gap={6} wraps>
          <ThemedText variant="subtitle">{formatPrice(match.medianPriceManwon)}</ThemedText>
          {sizeM2 !== null && <Tag label={formatArea(sizeM2)} tone="primary" />}
          <ThemedText variant="caption" color="secondary">
            {joinParts('12개월 중위가', describeTransactionCount(match))}
          </ThemedText>
        </Row>
        <ThemedText variant="caption" color="secondary">
          {joinParts(
            `최근 ${formatPrice(latest.priceManwon)}`,
            formatArea(getSizeM2(latest.areaM2)),
            formatDate(latest.contractDate),
          )}
        </ThemedText>
      </View>
      <Divider />
      <DistanceList distances={listComplexDistances(complex, workplaces, getStation)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.cardGap },
  summary: { gap: space.tiny },
});

export default memo(ComplexCard);
