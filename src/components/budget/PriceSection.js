import { parseIntegerInput } from '../../domain/budgetForm';
import { formatInteger, formatPrice } from '../../i18n/format';
import ChipRow from '../common/ChipRow';
import Section from '../common/Section';
import RangeFields from './RangeFields';

const TITLES = { purchase: '매매 가격', jeonse: '전세 보증금' };
const MAX_PRICE_PRESETS_MANWON = {
  purchase: [30_000, 50_000, 70_000, 90_000, 120_000, 150_000],
  jeonse: [10_000, 20_000, 30_000, 50_000, 70_000],
};

const PriceSection = ({ form, onLayout, onFocusChange }) => {
  const { dealType, prices } = form.values;
  const name = `prices.${dealType}`;
  const maxPriceManwon = parseIntegerInput(prices[dealType].max);

  const togglePreset = (preset) =>
    form.setFieldValue(`${name}.max`, preset === maxPriceManwon ? '' : formatInteger(preset));

  return (
    <Section title={TITLES[dealType]} onLayout={onLayout}>
      <RangeFields
        form={form}
        name={name}
        quantityLabel="금액"
        unit="만원"
        formatEcho={formatPrice}
        onFocusChange={onFocusChange}
      />
      <ChipRow
        label="자주 쓰는 예산"
        options={MAX_PRICE_PRESETS_MANWON[dealType].map((value) => ({
          value,
          label: formatPrice(value),
        }))}
        value={maxPriceManwon}
        onChange={togglePreset}
      />
    </Section>
  );
};

export default PriceSection;
