import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useRegionIndex } from '../../context/ReferenceDataContext';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { formatComplexCount } from '../../i18n/format';
import { describeNeighbourhoodDistances } from '../../i18n/workplaceText';
import { palette, radii, space } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';
import TitleBlock from '../common/TitleBlock';
import InlineRetry from '../data/InlineRetry';
import KeyFigure from './KeyFigure';
import NeighbourhoodCard from './NeighbourhoodCard';

const SharedCommuteCard = ({ region, status, summary }) => {
  const regionIndex = useRegionIndex();
  const workplaces = useWorkplaces();

  const heading = (
    <>
      <Row>
        <TitleBlock
          title={region.nameKo}
          titleVariant="heading"
          subtitle={regionIndex.getParentPath(region)}
        />
        <KeyFigure value={formatComplexCount(summary?.matches.length)} caption="예산 내 단지" />
      </Row>
      <Row style={styles.distances}>
        <Icon name="briefcase-outline" size={16} />
        <ThemedText variant="detail" color="body" style={styles.distancesText}>
          {describeNeighbourhoodDistances(region, workplaces)}
        </ThemedText>
      </Row>
    </>
  );

  return (
    <NeighbourhoodCard
      region={region}
      status={status}
      summary={summary}
      heading={heading}
      footer={status === 'failed' && <InlineRetry />}
    />
  );
};

const styles = StyleSheet.create({
  distances: {
    backgroundColor: palette.primaryTint,
    borderRadius: radii.small,
    paddingHorizontal: space.cardGap,
    paddingVertical: space.small,
  },
  distancesText: { flex: 1 },
});

export default memo(SharedCommuteCard);
