import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/common/Icon';
import { useCompareDraft } from '../hooks/useCompareDraft';
import CompareScreen from '../screens/compare/CompareScreen';
import HomeScreen from '../screens/home/HomeScreen';
import MapScreen from '../screens/map/MapScreen';
import MoreScreen from '../screens/more/MoreScreen';
import { FONT_FAMILY, fontWeights, palette, sizes } from '../theme';

const Tab = createBottomTabNavigator();

const createTabOptions = (title, iconName) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? iconName : `${iconName}-outline`}
      size={24}
      color={focused ? 'primary' : 'secondary'}
    />
  ),
});

const BottomTabs = () => {
  const insets = useSafeAreaInsets();
  const comparedCount = useCompareDraft().length;
  const badgeOptions = comparedCount > 0 && {
    tabBarBadge: comparedCount,
    tabBarAccessibilityLabel: `비교, 동네 ${comparedCount}곳`,
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primary,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: styles.badge,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions('홈', 'home')} />
      <Tab.Screen name="Map" component={MapScreen} options={createTabOptions('지도', 'map')} />
      <Tab.Screen
        name="Compare"
        component={CompareScreen}
        options={{ ...createTabOptions('비교', 'git-compare'), ...badgeOptions }}
      />
      <Tab.Screen name="More" component={MoreScreen} options={createTabOptions('더보기', 'grid')} />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  tabBar: { borderTopColor: palette.outline, borderTopWidth: 1, paddingTop: 2 },
  label: {
    fontFamily: FONT_FAMILY,
    fontSize: 12,
    fontWeight: fontWeights.semibold,
    lineHeight: 17,
  },
  badge: {
    backgroundColor: palette.accent,
    color: palette.header,
    fontFamily: FONT_FAMILY,
    fontSize: 12,
    fontWeight: fontWeights.bold,
  },
});

export default BottomTabs;
