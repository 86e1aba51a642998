import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { DEAL_TYPES } from '../../domain/budget';
import { useBudgetForm } from '../../hooks/useBudgetForm';
import { useScrollOnFocus } from '../../hooks/useScrollOnFocus';
import { formatComplexCount, joinParts } from '../../i18n/format';
import { DEAL_TYPE_LABELS, toOptions } from '../../i18n/labels';
import ActionButton from '../common/ActionButton';
import { useSheetDismissal } from '../common/ModalSheet';
import Row from '../common/Row';
import Section from '../common/Section';
import SegmentedControl from '../common/SegmentedControl';
import SheetForm from '../common/SheetForm';
import AdvancedFilters from './AdvancedFilters';
import BuildingTypeSection from './BuildingTypeSection';
import PriceSection from './PriceSection';
import RangeFields from './RangeFields';

/** Edits the stored budget. Apply counts the matches in `neighbourhoods`; closing discards. */
const BudgetForm = ({ neighbourhoods }) => {
  const dismissSheet = useSheetDismissal();
  const scrollViewRef = useRef(null);
  const priceScroll = useScrollOnFocus(scrollViewRef);
  const areaScroll = useScrollOnFocus(scrollViewRef);
  const { form, isValid, matchCount, resetToDefault } = useBudgetForm({
    neighbourhoods,
    onSaved: dismissSheet,
  });

  const footer = (
    <Row>
      <ActionButton label="초기화" variant="link" onPress={resetToDefault} />
      <ActionButton
        label={joinParts('적용', matchCount !== null && `단지 ${formatComplexCount(matchCount)}`)}
        isLarge
        disabled={!isValid}
        style={styles.applyButton}
        onPress={form.submitForm}
      />
    </Row>
  );

  return (
    <SheetForm
      title="예산 설정"
      footer={footer}
      scrollViewRef={scrollViewRef}
      onClose={dismissSheet}
    >
      <SegmentedControl
        label="거래 유형"
        options={toOptions(DEAL_TYPES, DEAL_TYPE_LABELS)}
        value={form.values.dealType}
        onChange={(dealType) => form.setFieldValue('dealType', dealType)}
      />
      <PriceSection form={form} {...priceScroll} />
      <BuildingTypeSection form={form} />
      <Section title="전용면적" isOptional onLayout={areaScroll.onLayout}>
        <RangeFields
          form={form}
          name="area"
          quantityLabel="면적"
          unit="㎡"
          onFocusChange={areaScroll.onFocusChange}
        />
      </Section>
      <AdvancedFilters form={form} onExpand={() => scrollViewRef.current?.scrollToEnd()} />
    </SheetForm>
  );
};

const styles = StyleSheet.create({
  applyButton: { flex: 1 },
});

export default BudgetForm;
