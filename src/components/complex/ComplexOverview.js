import { StyleSheet, View } from 'react-native';

import { DEAL_TYPES } from '../../domain/budget';
import { describeAreaRange } from '../../i18n/budgetText';
import { describeComplexFacts } from '../../i18n/complexText';
import { joinParts } from '../../i18n/format';
import { DEAL_TYPE_LABELS, toOptions } from '../../i18n/labels';
import { describeTransactionCount } from '../../i18n/priceText';
import { space } from '../../theme';
import ChipRow from '../common/ChipRow';
import Notice from '../common/Notice';
import SegmentedControl from '../common/SegmentedControl';
import ThemedText from '../common/ThemedText';
import DistanceTiles from './DistanceTiles';
import JeonseRatioCard from './JeonseRatioCard';
import MedianCard from './MedianCard';
import PriceChart from './PriceChart';

function toChipOption(areaOption) {
  const areaText = describeAreaRange(areaOption.areaRange) ?? '전체';
  const label =
    areaOption.key === 'budget'
      ? `내 조건 ${areaText}`
      : [areaText, describeTransactionCount(areaOption)].filter(Boolean).join(' ');
  return { value: areaOption.key, label };
}

/** Everything above Complex Detail's table. `detail` is the result of `useComplexDetail`. */
const ComplexOverview = ({ complex, address, refMonth, detail }) => (
  <View style={styles.overview}>
    <View>
      <ThemedText role="heading" variant="headline">
        {complex.name}
      </ThemedText>
      <ThemedText variant="caption" color="secondary">
        {joinParts(address, describeComplexFacts(complex))}
      </ThemedText>
    </View>
    <DistanceTiles distances={detail.distances} />
    {complex.lat === null && <Notice text="이 단지는 위치 정보가 없어 거리를 알 수 없습니다." />}
    <SegmentedControl
      label="거래 유형"
      options={toOptions(DEAL_TYPES, DEAL_TYPE_LABELS)}
      value={detail.dealType}
      onChange={detail.setDealType}
    />
    {detail.areaOptions.length > 0 && (
      <ChipRow
        label="전용면적"
        options={detail.areaOptions.map(toChipOption)}
        value={detail.selectedAreaKey}
        onChange={detail.setAreaKey}
      />
    )}
    <MedianCard
      label={detail.medianLabel}
      price={detail.price}
      dealType={detail.dealType}
      areaM2={detail.commonAreaM2}
    >
      <PriceChart
        transactions={detail.chartTransactions}
        refMonth={refMonth}
        priceRange={detail.priceRange}
      />
    </MedianCard>
    <JeonseRatioCard jeonseRatio={detail.jeonseRatio} />
  </View>
);

const styles = StyleSheet.create({
  overview: { gap: space.cardGap },
});

export default ComplexOverview;
