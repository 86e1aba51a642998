import { useRanking } from '../../hooks/useRanking';
import { formatShare, formatWorkerCount, joinParts } from '../../i18n/format';
import FigurePair from './FigurePair';

const ResidenceFigures = ({ region }) => {
  const { status, residences } = useRanking();
  const residence = residences.find((row) => row.region.code === region.statRegionCode);

  return (
    <FigurePair
      isLoading={status === 'loading'}
      figures={[
        { label: '여기 사는 직장인', text: formatWorkerCount(residence?.workerCount) },
        {
          label: joinParts('거주 비율', residence?.rank && `${residence.rank}위`),
          text: formatShare(residence?.workerShare),
        },
      ]}
    />
  );
};

export default ResidenceFigures;
