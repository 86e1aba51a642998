import { useState } from 'react';

import BudgetSummaryButton from '../../components/budget/BudgetSummaryButton';
import HeroHeader from '../../components/common/HeroHeader';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import RankingView from '../../components/home/RankingView';
import SharedCommuteView from '../../components/home/SharedCommuteView';
import { omitCityName } from '../../domain/regions';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { joinWords } from '../../utils/lineBreaks';

const VIEW_OPTIONS = [
  { value: 'ranking', label: '많이 사는 동네' },
  { value: 'sharedCommute', label: '둘 다 가까운 동네' },
];

const HomeScreen = ({ navigation }) => {
  const [workplace, secondWorkplace] = useWorkplaces();
  const budgetSheet = useDisclosure();
  const [view, setView] = useState('ranking');
  const isSharedCommute = Boolean(secondWorkplace) && view === 'sharedCommute';
  const ActiveView = isSharedCommute ? SharedCommuteView : RankingView;

  const titles = isSharedCommute
    ? {
        overline: `두 직장 · ${workplace.pointName}, ${secondWorkplace.pointName}`,
        title: '두 직장에서 가까운 곳',
      }
    : {
        overline: `내 직장 · ${workplace.path}`,
        title: `${omitCityName(workplace.statRegion.nameKo)} 직장인이 ${joinWords('많이 사는 곳')}`,
      };
  const editButton = (
    <IconButton
      icon="create-outline"
      label="직장 바꾸기"
      isOnHeader
      onPress={() => navigation.navigate('WorkplaceSetup')}
    />
  );
  const header = (
    <HeroHeader {...titles} actions={editButton}>
      {secondWorkplace && (
        <SegmentedControl
          label="보기 방식"
          appearance="onHeader"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      )}
      <BudgetSummaryButton onPress={budgetSheet.open} />
    </HeroHeader>
  );

  return (
    <Screen header={header}>
      {/* The key returns the list to its top when the workplace changes. */}
      <ActiveView key={workplace.path} budgetSheet={budgetSheet} />
    </Screen>
  );
};

export default HomeScreen;
