import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRegionIndex } from '../../context/ReferenceDataContext';
import { computeRatio } from '../../domain/statistics';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { formatShare, formatWorkerCount, joinParts } from '../../i18n/format';
import { describeNeighbourhoodDistances } from '../../i18n/workplaceText';
import { palette, radii, space } from '../../theme';
import Divider from '../common/Divider';
import Row from '../common/Row';
import TitleBlock from '../common/TitleBlock';
import InlineRetry from '../data/InlineRetry';
import KeyFigure from './KeyFigure';
import NeighbourhoodCard from './NeighbourhoodCard';
import RankBadge from './RankBadge';
import TopDongLinks from './TopDongLinks';

const ResidenceCard = ({
  region,
  rank,
  workerCount,
  workerShare,
  topWorkerShare,
  status,
  summary,
}) => {
  const regionIndex = useRegionIndex();
  const [workplace] = useWorkplaces();
  const barFraction = computeRatio(workerShare, topWorkerShare);
  const distanceText = describeNeighbourhoodDistances(region, [workplace]);

  const heading = (
    <>
      <Row gap={space.cardGap}>
        <RankBadge rank={rank} />
        <TitleBlock
          title={region.nameKo}
          titleVariant="heading"
          subtitle={joinParts(regionIndex.getParentPath(region), distanceText)}
        />
        <KeyFigure value={formatShare(workerShare)} caption={formatWorkerCount(workerCount)} />
      </Row>
      <View style={styles.track}>
        {barFraction !== null && <View style={[styles.bar, { width: `${barFraction * 100}%` }]} />}
      </View>
    </>
  );
  const footer = (
    <View>
      <Divider />
      {status === 'failed' ? (
        <InlineRetry />
      ) : (
        <TopDongLinks statRegion={region} summary={summary} />
      )}
    </View>
  );

  return (
    <NeighbourhoodCard
      region={region}
      status={status}
      summary={summary}
      heading={heading}
      footer={footer}
    />
  );
};

const styles = StyleSheet.create({
  track: { backgroundColor: palette.primaryTint, borderRadius: radii.pill, height: 6 },
  bar: { backgroundColor: palette.primary, borderRadius: radii.pill, height: '100%' },
});

export default memo(ResidenceCard);
