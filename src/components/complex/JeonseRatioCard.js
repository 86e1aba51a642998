import { StyleSheet } from 'react-native';

import { JEONSE_RATIO_CAUTION_THRESHOLD } from '../../domain/complexDetail';
import { formatPrice, formatWholePercent } from '../../i18n/format';
import { describeTransactionCount } from '../../i18n/priceText';
import { space } from '../../theme';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';
import TitleBlock from '../common/TitleBlock';

const describeMedian = (price) =>
  `${formatPrice(price.medianPriceManwon)}(${describeTransactionCount(price)})`;

function describeRatio({ ratio, needsSize, jeonse, purchase }) {
  if (ratio !== null) return `전세 ${describeMedian(jeonse)}\n÷ 매매 ${describeMedian(purchase)}`;
  if (needsSize) return '면적을 하나 고르면 매매가 대비 전세가를 계산합니다.';
  return '같은 면적의 매매와 전세가 12개월간 각각 3건 이상일 때 계산합니다.';
}

const JeonseRatioCard = ({ jeonseRatio }) => (
  <Card testID="jeonse-ratio" style={styles.card}>
    <Row gap={space.medium}>
      <TitleBlock title="전세가율" subtitle={describeRatio(jeonseRatio)} />
      <ThemedText variant="subtitle">{formatWholePercent(jeonseRatio.ratio)}</ThemedText>
    </Row>
    {jeonseRatio.ratio >= JEONSE_RATIO_CAUTION_THRESHOLD && (
      <Notice
        isWarning
        text="전세 보증금이 매매가의 80% 이상입니다. 계약 전에 등기부등본과 전세보증보험 가입 가능 여부를 확인하세요."
      />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: space.cardGap },
});

export default JeonseRatioCard;
