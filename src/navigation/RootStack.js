import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useRegionIndex } from '../context/ReferenceDataContext';
import { useSetting } from '../context/UserRecordsContext';
import { useWorkplaces } from '../hooks/useWorkplaces';
import NeighbourhoodSearchScreen from '../screens/compare/NeighbourhoodSearchScreen';
import ComplexDetailScreen from '../screens/home/ComplexDetailScreen';
import NeighbourhoodDetailScreen from '../screens/home/NeighbourhoodDetailScreen';
import DataSourcesScreen from '../screens/more/DataSourcesScreen';
import FavouritesScreen from '../screens/more/FavouritesScreen';
import NoticesScreen from '../screens/more/NoticesScreen';
import SavedComparisonsScreen from '../screens/more/SavedComparisonsScreen';
import DataLoadScreen from '../screens/onboarding/DataLoadScreen';
import DisclaimerScreen from '../screens/onboarding/DisclaimerScreen';
import WorkplaceSetupScreen from '../screens/onboarding/WorkplaceSetupScreen';
import BottomTabs from './BottomTabs';

const Stack = createNativeStackNavigator();

/** The screens of each stage, starting with its initial screen. */
const SCREENS_BY_STAGE = {
  disclaimer: { Disclaimer: DisclaimerScreen, DataSources: DataSourcesScreen },
  dataLoad: { DataLoad: DataLoadScreen },
  workplaceSetup: { WorkplaceSetup: WorkplaceSetupScreen },
  main: {
    Tabs: BottomTabs,
    WorkplaceSetup: WorkplaceSetupScreen,
    NeighbourhoodDetail: NeighbourhoodDetailScreen,
    ComplexDetail: ComplexDetailScreen,
    NeighbourhoodSearch: NeighbourhoodSearchScreen,
    Favourites: FavouritesScreen,
    SavedComparisons: SavedComparisonsScreen,
    DataSources: DataSourcesScreen,
    Notices: NoticesScreen,
  },
};

function useStage() {
  const disclaimerAcceptedAt = useSetting('disclaimerAcceptedAt');
  const regionIndex = useRegionIndex();
  const workplaces = useWorkplaces();

  if (disclaimerAcceptedAt === null) return 'disclaimer';
  if (regionIndex === null) return 'dataLoad';
  return workplaces === null ? 'workplaceSetup' : 'main';
}

const RootStack = () => {
  const stage = useStage();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={stage}>
        {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component], index) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ animation: index === 0 ? 'fade' : 'default' }}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default RootStack;
