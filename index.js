import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Share } from 'react-native';

import App from './src/App';
import MapboxRenderer from './src/components/map/MapboxRenderer';
import { createAnalytics } from './src/services/analytics';
import { createApiClient } from './src/services/apiClient';
import { createDeviceFileStore } from './src/services/deviceFileStore';

const apiClient = createApiClient(process.env.EXPO_PUBLIC_API_BASE_URL);

const services = {
  apiClient,
  analytics: createAnalytics(apiClient),
  fileStore: createDeviceFileStore(),
  shareText: (message) => Share.share({ message }),
  MapRenderer: (props) => (
    <MapboxRenderer accessToken={process.env.EXPO_PUBLIC_MAPBOX_TOKEN} {...props} />
  ),
};

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
