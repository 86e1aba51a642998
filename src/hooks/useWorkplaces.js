import { useMemo } from 'react';

import { useRegionIndex } from '../context/ReferenceDataContext';
import { useRecord } from '../context/UserRecordsContext';
import { resolveWorkplace } from '../domain/workplace';

/** Returns the user's workplace and the optional second one; null if either needs to be set. */
export function useWorkplaces() {
  const regionIndex = useRegionIndex();
  const profile = useRecord('workplace');
  const secondProfile = useRecord('secondWorkplace');

  return useMemo(() => {
    if (!regionIndex || !profile) return null;
    const profiles = secondProfile ? [profile, secondProfile] : [profile];
    const workplaces = profiles.map((item) => resolveWorkplace(item, regionIndex));
    return workplaces.includes(null) ? null : workplaces;
  }, [profile, regionIndex, secondProfile]);
}
