import { StyleSheet } from 'react-native';

import { useRecord } from '../../context/UserRecordsContext';
import { describeBudgetFilters, describeBudgetPrice } from '../../i18n/budgetText';
import { sizes, space } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ThemedText from '../common/ThemedText';

const BudgetSummaryButton = ({ onPress }) => {
  const budget = useRecord('budget');
  const priceText = describeBudgetPrice(budget);
  const filtersText = describeBudgetFilters(budget);

  return (
    <Card
      aria-label={`예산 설정, ${priceText}, ${filtersText}`}
      style={styles.button}
      onPress={onPress}
    >
      <Icon name="options-outline" />
      <ThemedText color="body" style={styles.summary}>
        <ThemedText weight="bold">{priceText}</ThemedText>
        {` · ${filtersText}`}
      </ThemedText>
      <Icon name="chevron-down" color="secondary" />
    </Card>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.cardGap,
    minHeight: sizes.button,
    paddingVertical: 6,
  },
  summary: { flex: 1 },
});

export default BudgetSummaryButton;
