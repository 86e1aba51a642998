import { StyleSheet, View } from 'react-native';

import { MIN_RELIABLE_TRANSACTION_COUNT } from '../../domain/complexDetail';
import { formatPrice, formatPyeong } from '../../i18n/format';
import { DEAL_TYPE_LABELS } from '../../i18n/labels';
import { space } from '../../theme';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';

/** The 12-month median above `children`, the chart. `areaM2` is set when one size is selected. */
const MedianCard = ({ label, price, dealType, areaM2, children }) => {
  const { medianPriceManwon, transactionCount } = price;
  const hasTransactions = transactionCount > 0;

  return (
    <Card style={styles.card}>
      <View testID="complex-median">
        <ThemedText variant="caption" color="secondary">
          {label}
        </ThemedText>
        <Row wraps style={styles.priceRow}>
          <ThemedText variant="display" color={hasTransactions ? 'primary' : 'secondary'}>
            {formatPrice(medianPriceManwon)}
          </ThemedText>
          {areaM2 !== null && (
            <ThemedText variant="caption" color="secondary">
              {formatPyeong(areaM2)}
            </ThemedText>
          )}
        </Row>
        {!hasTransactions && (
          <ThemedText variant="detail" color="body">
            최근 12개월간 신고된 {DEAL_TYPE_LABELS[dealType]} 거래가 없습니다
          </ThemedText>
        )}
      </View>
      {hasTransactions && transactionCount < MIN_RELIABLE_TRANSACTION_COUNT && (
        <Notice isWarning text="거래가 3건 미만이니 참고만 하세요." />
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.small },
  priceRow: { alignItems: 'baseline' },
});

export default MedianCard;
