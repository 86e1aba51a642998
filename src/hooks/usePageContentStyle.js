import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme';

/** The content container style of a scrolling page, which ends above the home indicator. */
export function usePageContentStyle(gap = space.cardGap) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    gap,
    paddingBottom: isAboveTabBar ? space.page : insets.bottom + space.page,
    paddingHorizontal: space.page,
    paddingTop: space.medium,
  };
}
