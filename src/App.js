import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import RenderErrorBoundary from './components/common/RenderErrorBoundary';
import ToastHost from './components/common/ToastHost';
import { ReferenceDataProvider } from './context/ReferenceDataContext';
import { ServicesProvider } from './context/ServicesContext';
import { UserRecordsProvider } from './context/UserRecordsContext';
import NavigationRoot from './navigation/NavigationRoot';
import { palette } from './theme';

/** @param {{services: import('./context/ServicesContext').Services}} props */
const App = ({ services }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <RenderErrorBoundary>
        <ServicesProvider services={services}>
          <UserRecordsProvider>
            <ReferenceDataProvider>
              <NavigationRoot />
            </ReferenceDataProvider>
          </UserRecordsProvider>
        </ServicesProvider>
      </RenderErrorBoundary>
      <ToastHost />
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { backgroundColor: palette.page, flex: 1 },
});

export default App;
