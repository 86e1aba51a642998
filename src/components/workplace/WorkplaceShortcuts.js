import { useMemo } from 'react';

import { useRegionIndex } from '../../context/ReferenceDataContext';
import { findDongsWithMostWorkers } from '../../domain/workplace';
import { useDataset } from '../../hooks/useDataset';
import ChipRow from '../common/ChipRow';
import Section from '../common/Section';

const SHORTCUT_COUNT = 8;

/** The dongs with the most workers. Absent until their dataset is loaded. */
const WorkplaceShortcuts = ({ selectedDongCode, onSelect }) => {
  const regionIndex = useRegionIndex();
  const { rows } = useDataset('workplace-density');
  const dongs = useMemo(
    () => findDongsWithMostWorkers(rows ?? [], regionIndex, SHORTCUT_COUNT),
    [regionIndex, rows],
  );
  if (dongs.length === 0) return null;

  return (
    <Section title="직장인이 많은 곳">
      <ChipRow
        label="직장인이 많은 곳"
        options={dongs.map((dong) => ({ value: dong.code, label: dong.nameKo }))}
        value={selectedDongCode}
        onChange={onSelect}
      />
    </Section>
  );
};

export default WorkplaceShortcuts;
