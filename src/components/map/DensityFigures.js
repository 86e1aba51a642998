import { useDataset } from '../../hooks/useDataset';
import { formatWorkerCount, formatWorkerDensity } from '../../i18n/format';
import FigurePair from './FigurePair';

const DensityFigures = ({ region }) => {
  const { status, rows } = useDataset('workplace-density');
  const density = rows?.find((row) => row.regionCode === region.code);

  return (
    <FigurePair
      isLoading={status === 'loading'}
      figures={[
        { label: '직장인', text: formatWorkerCount(density?.workerCount) },
        { label: '㎢당', text: formatWorkerDensity(density?.perKm2) },
      ]}
    />
  );
};

export default DensityFigures;
