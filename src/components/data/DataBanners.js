import { useReferenceData } from '../../context/ReferenceDataContext';
import { useStaleCacheDate } from '../../hooks/useStaleCacheDate';
import { formatMonthAndDay } from '../../i18n/format';
import { SAMPLE_DATA_MESSAGE } from '../../i18n/labels';
import Banner from './Banner';
import RetryLink from './RetryLink';

const DataBanners = () => {
  const { isSample } = useReferenceData();
  const staleCacheDate = useStaleCacheDate();

  return (
    <>
      {isSample && <Banner icon="flask-outline" message={SAMPLE_DATA_MESSAGE} />}
      {staleCacheDate !== null && (
        <Banner
          icon="cloud-offline-outline"
          message={`연결할 수 없어 ${formatMonthAndDay(staleCacheDate)}에 저장한 데이터를 표시합니다`}
          action={<RetryLink color="warningText" />}
        />
      )}
    </>
  );
};

export default DataBanners;
