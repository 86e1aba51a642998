import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import HeroHeader from '../../components/common/HeroHeader';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import SegmentedControl from '../../components/common/SegmentedControl';
import SearchResultList from '../../components/search/SearchResultList';
import SearchResultRow from '../../components/search/SearchResultRow';
import WorkplaceForm from '../../components/workplace/WorkplaceForm';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useWorkplaceSearch } from '../../hooks/useRegionSearch';
import { useWorkplaceForm } from '../../hooks/useWorkplaceForm';

const PROFILE_OPTIONS = [
  { value: 0, label: '내 직장' },
  { value: 1, label: '두 번째 직장' },
];

const WorkplaceSetupScreen = ({ navigation }) => {
  const form = useWorkplaceForm();
  const [queryText, setQueryText] = useState('');
  const entries = useWorkplaceSearch(queryText);
  const isSearching = queryText.trim() !== '';

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setQueryText('');
  }, []);
  useBackHandler(closeSearch, isSearching);

  function selectEntry(entry) {
    form.selectSearchEntry(entry);
    closeSearch();
  }

  // On a first run there is no screen to go back to: the navigator shows Home after the save.
  function saveWorkplaces() {
    if (navigation.canGoBack()) navigation.goBack();
    form.saveProfiles();
  }

  const closeButton = navigation.canGoBack() && (
    <IconButton icon="close" label="닫기" isOnHeader onPress={() => navigation.goBack()} />
  );
  const header = (
    <HeroHeader overline="직장 설정" title="어디로 출근하시나요?" actions={closeButton}>
      {form.hasSecondProfile && (
        <SegmentedControl
          label="설정할 직장"
          appearance="onHeader"
          options={PROFILE_OPTIONS}
          value={form.activeIndex}
          onChange={form.setActiveIndex}
        />
      )}
      <SearchField
        placeholder="구, 동, 역 이름으로 찾기"
        value={queryText}
        onChangeText={setQueryText}
      />
    </HeroHeader>
  );

  return (
    <Screen header={header}>
      {isSearching ? (
        <SearchResultList
          entries={entries}
          renderEntry={(entry) => (
            <SearchResultRow entry={entry} onPress={() => selectEntry(entry)} />
          )}
        />
      ) : (
        <WorkplaceForm form={form} onSave={saveWorkplaces} />
      )}
    </Screen>
  );
};

export default WorkplaceSetupScreen;
