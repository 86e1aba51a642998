import { StyleSheet, View } from 'react-native';

import { useRecord } from '../../context/UserRecordsContext';
import { DEFAULT_BUDGET } from '../../domain/budget';
import { SORT_ORDERS } from '../../domain/complexSorting';
import { describeBudgetFilters, describeBudgetPrice } from '../../i18n/budgetText';
import { formatComplexCount } from '../../i18n/format';
import { SORT_ORDER_LABELS, toOptions } from '../../i18n/labels';
import { sizes, space } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';

const SORT_OPTIONS = toOptions(SORT_ORDERS, SORT_ORDER_LABELS);

/** `matchCount` is null until the partition is loaded. */
const ComplexListControls = ({ matchCount, sortOrder, onSortOrderChange, onEditBudget }) => {
  const budget = useRecord('budget');
  const priceText = describeBudgetPrice(budget);
  const filtersText = describeBudgetFilters(budget);

  return (
    <View>
      <Row isSpread>
        <ThemedText role="heading" variant="heading" style={styles.heading}>
          {matchCount === null ? '예산 내 단지' : `예산 내 단지 ${formatComplexCount(matchCount)}`}
        </ThemedText>
        <Touchable
          aria-label={`예산 설정, ${priceText}`}
          style={styles.budgetButton}
          onPress={onEditBudget}
        >
          <Icon name="options-outline" size={16} />
          <ThemedText variant="caption" weight="semibold" color="primary">
            {priceText}
          </ThemedText>
        </Touchable>
      </Row>
      {filtersText !== describeBudgetFilters(DEFAULT_BUDGET) && (
        <ThemedText variant="caption" color="secondary" style={styles.filters}>
          {filtersText}
        </ThemedText>
      )}
      {matchCount !== 0 && (
        <SegmentedControl
          label="정렬"
          options={SORT_OPTIONS}
          value={sortOrder}
          onChange={onSortOrderChange}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  budgetButton: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.tiny,
    minHeight: sizes.button,
  },
  heading: { paddingVertical: space.small },
  filters: { marginBottom: space.cardGap, marginTop: -space.small },
});

export default ComplexListControls;
