import Footnote from '../../components/common/Footnote';
import PageScrollView from '../../components/common/PageScrollView';
import Screen from '../../components/common/Screen';
import SkeletonCards from '../../components/common/SkeletonCards';
import StackHeader from '../../components/common/StackHeader';
import DataSourceCard from '../../components/data/DataSourceCard';
import RetryCard from '../../components/data/RetryCard';
import { useMeta } from '../../hooks/useMeta';
import { DATA_SOURCE_TOPICS } from '../../i18n/dataSourceTopics';

const DataSourcesScreen = () => {
  const { status, rows = [] } = useMeta();

  return (
    <Screen header={<StackHeader title="데이터 출처와 기준월" />}>
      <PageScrollView>
        {status === 'failed' && <RetryCard message="출처와 기준월을 불러오지 못했습니다" />}
        {status === 'loading' ? (
          <SkeletonCards />
        ) : (
          DATA_SOURCE_TOPICS.map((topic) => (
            <DataSourceCard
              key={topic.dataset}
              topic={topic}
              meta={rows.find((meta) => meta.dataset === topic.dataset)}
            />
          ))
        )}
        <Footnote>배경 지도 © Mapbox © OpenStreetMap</Footnote>
      </PageScrollView>
    </Screen>
  );
};

export default DataSourcesScreen;
