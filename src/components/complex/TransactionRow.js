import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPrice, formatShortDate } from '../../i18n/format';
import { DEAL_TYPE_LABELS } from '../../i18n/labels';
import { describeUnit } from '../../i18n/transactionText';
import { palette, radii, space } from '../../theme';
import Divider from '../common/Divider';
import Row from '../common/Row';
import Tag from '../common/Tag';
import ThemedText from '../common/ThemedText';

/** Rows are virtualised separately, and together they draw one card. */
const TransactionRow = ({ transaction, isFirst, isLast }) => {
  const { dealType, cancelled } = transaction;
  const textStyle = cancelled && styles.cancelled;

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Row testID="transaction-row" accessible style={styles.row}>
        <ThemedText variant="caption" color="body" style={textStyle}>
          {formatShortDate(transaction.contractDate)}
        </ThemedText>
        <Row gap={6} wraps style={styles.details}>
          <Tag
            label={DEAL_TYPE_LABELS[dealType]}
            tone={dealType === 'purchase' ? 'primary' : 'neutral'}
          />
          {cancelled && <Tag label="해제" tone="error" />}
          {transaction.isRenewal && <Tag label="갱신" tone="warning" />}
          {transaction.isDirectSale && <Tag label="직거래" tone="warning" />}
          <ThemedText variant="caption" color="body" style={textStyle}>
            {describeUnit(transaction)}
          </ThemedText>
        </Row>
        <ThemedText variant="detail" weight="bold" style={textStyle}>
          {formatPrice(transaction.priceManwon)}
        </ThemedText>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: 12,
  },
  first: {
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: radii.medium,
    borderBottomRightRadius: radii.medium,
    borderBottomWidth: 1,
  },
  row: { paddingVertical: space.cardGap },
  details: { flex: 1, rowGap: space.tiny },
  cancelled: { color: palette.secondary, textDecorationLine: 'line-through' },
});

export default memo(TransactionRow);
