import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme';

/** The content container style of a scrolling page, which ends above the home indicator. */
export function usePageContentStyle(gap = space.cardGap) {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap,
    paddingBottom: insets.bottom + space.page,
    paddingHorizontal: space.page,
    paddingTop: space.medium,
  };
}
