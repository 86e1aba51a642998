import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALL_WORKERS, computeDemographicShares, findResidence } from '../../domain/residences';
import { useResidenceStats } from '../../hooks/useRanking';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { formatDate, formatShare } from '../../i18n/format';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import RetryCard from '../data/RetryCard';
import DemographicBars from './DemographicBars';

const DemographicsCard = ({ statRegion }) => {
  const [workplace] = useWorkplaces();
  const { status, rows, refMonth } = useResidenceStats();

  if (status === 'failed') {
    return <RetryCard message="거주 통계를 불러오지 못했습니다" />;
  }
  if (status === 'loading') {
    return (
      <Card style={styles.card}>
        <Skeleton width="70%" height={42} />
        <Skeleton width="100%" height={110} />
      </Card>
    );
  }

  const workerShare = findResidence(rows, statRegion.code, ALL_WORKERS)?.workerShare ?? null;
  const shareText = formatShare(workerShare);
  const subject = `${workplace.statRegion.nameKo} 직장인의`;

  return (
    <Card style={styles.card}>
      <View>
        {workerShare === null ? (
          <ThemedText variant="heading">{subject} 거주 통계가 없습니다</ThemedText>
        ) : (
          <ThemedText variant="heading">
            {subject}{' '}
            <ThemedText variant="heading" color="primary">
              {shareText}
            </ThemedText>
            {shareText.endsWith('%') ? '가' : '이'} 삽니다
          </ThemedText>
        )}
        <ThemedText variant="caption" color="secondary">
          {`연령대별·성별 ${statRegion.nameKo} 거주 비율 · ${formatDate(refMonth)} 기준`}
        </ThemedText>
      </View>
      <DemographicBars {...computeDemographicShares(rows, statRegion.code)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
});

export default memo(DemographicsCard);
