import { useRegionIndex } from '../context/ReferenceDataContext';
import { findCandidateDongCodes, resolveComplex } from '../domain/complexIdentity';
import { combineStatuses, usePartitions } from './useDataset';

/**
 * Loads a complex by a current or former id. When `status` is ready, a null `complex` means that
 * it is no longer in the data. `isIdOfComplex` tells whether another stored id resolves to it.
 */
export function useComplex(complexId) {
  const regionIndex = useRegionIndex();
  const dongCodes = findCandidateDongCodes(complexId, regionIndex);
  const partitions = Object.values(usePartitions('complex-details', dongCodes));
  const status = combineStatuses(partitions);
  const complexes = status === 'ready' ? partitions.flatMap((partition) => partition.rows) : [];
  const complex = resolveComplex(complexId, complexes);

  return {
    status,
    complex,
    address: complex && regionIndex.getPath(regionIndex.resolveRegion(complex.dongCode)),
    refMonth: partitions[0]?.refMonth,
    dongComplexes: complexes,
    isIdOfComplex: (storedId) =>
      findCandidateDongCodes(storedId, regionIndex).includes(complex?.dongCode) &&
      resolveComplex(storedId, complexes) === complex,
  };
}
