import { useState } from 'react';

import { useRegionIndex } from '../context/ReferenceDataContext';
import { useRecordStore } from '../context/UserRecordsContext';
import {
  createSidoProfile,
  createWorkplaceProfile,
  resolveWorkplace,
  SIDO_CODES,
} from '../domain/workplace';
import { useTrack } from './useTrack';

const EMPTY_PROFILE = createSidoProfile(SIDO_CODES[0]);

/** Gives a stored profile its current codes. One that no longer resolves keeps its province. */
function toEditableProfile(storedProfile, regionIndex) {
  const workplace = resolveWorkplace(storedProfile, regionIndex);
  if (!workplace) return createSidoProfile(storedProfile.sidoCode);
  const region = workplace.dong ?? workplace.district;
  return createWorkplaceProfile({ region, station: workplace.station }, regionIndex);
}

/** Holds the unsaved profiles of Workplace Setup: the user's own and an optional second one. */
export function useWorkplaceForm() {
  const regionIndex = useRegionIndex();
  const store = useRecordStore();
  const track = useTrack();
  const storedProfiles = [store.getRecord('workplace'), store.getRecord('secondWorkplace')];
  const [activeIndex, setActiveIndex] = useState(0);
  const [profiles, setProfiles] = useState(() => {
    const [first, second] = storedProfiles.map(
      (profile) => profile && toEditableProfile(profile, regionIndex),
    );
    return [first ?? EMPTY_PROFILE, second].filter(Boolean);
  });

  function setActiveProfile(nextProfile) {
    setProfiles(profiles.map((profile, index) => (index === activeIndex ? nextProfile : profile)));
  }

  function saveProfiles() {
    const updatedAt = new Date().toISOString();
    const [first, second = null] = profiles.map((profile) => ({ ...profile, updatedAt }));
    store.updateRecord('workplace', () => first);
    store.updateRecord('secondWorkplace', () => second);
    track('workplace_set', { sigunguCode: first.sigunguCode });
  }

  return {
    activeIndex,
    activeProfile: profiles[activeIndex],
    hasSecondProfile: profiles.length > 1,
    hasObsoleteProfile: storedProfiles.some(
      (profile) => profile && !resolveWorkplace(profile, regionIndex),
    ),
    incompleteIndex: profiles.findIndex((profile) => profile.sigunguCode === null),
    saveProfiles,
    setActiveIndex,
    setActiveProfile,
    selectSearchEntry: (entry) => setActiveProfile(createWorkplaceProfile(entry, regionIndex)),
    addSecondProfile() {
      setProfiles([profiles[0], EMPTY_PROFILE]);
      setActiveIndex(1);
    },
    removeSecondProfile() {
      setProfiles([profiles[0]]);
      setActiveIndex(0);
    },
  };
}
