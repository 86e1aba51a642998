import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useRef } from 'react';

import { useTrack } from '../hooks/useTrack';
import { palette } from '../theme';
import RootStack from './RootStack';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page, primary: palette.primary },
};

const NavigationRoot = () => {
  const navigationRef = useNavigationContainerRef();
  const previousRouteKeyRef = useRef(null);
  const track = useTrack();

  function trackScreenView() {
    const { key, name } = navigationRef.getCurrentRoute();
    const isTransient = name === 'DataLoad' || name === 'Tabs';
    if (key !== previousRouteKeyRef.current && !isTransient) track('screen_view', { screen: name });
    previousRouteKeyRef.current = key;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => {
        hideSplashScreen();
        trackScreenView();
      }}
      onStateChange={trackScreenView}
    >
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
};

export default NavigationRoot;
