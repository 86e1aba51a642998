import HeroHeader from '../../components/common/HeroHeader';
import PageScrollView from '../../components/common/PageScrollView';
import SkeletonCards from '../../components/common/SkeletonCards';
import LoadErrorMessage from '../../components/data/LoadErrorMessage';
import { useReferenceData } from '../../context/ReferenceDataContext';
import { APP_NAME, NO_DATA_MESSAGE, TAGLINE } from '../../i18n/labels';

/** Displayed until the regions are loaded, from the cache or the network. */
const DataLoadScreen = () => {
  const { hasLoadFailed } = useReferenceData();

  return (
    <>
      <HeroHeader overline={TAGLINE} title={APP_NAME} />
      <PageScrollView>
        {hasLoadFailed ? <LoadErrorMessage title={NO_DATA_MESSAGE} /> : <SkeletonCards count={4} />}
      </PageScrollView>
    </>
  );
};

export default DataLoadScreen;
