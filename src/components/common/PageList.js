import { FlatList } from 'react-native';

import { usePageContentStyle } from '../../hooks/usePageContentStyle';

/** A virtualised list with the page's padding. */
const PageList = ({ gap, ...listProps }) => (
  <FlatList
    automaticallyAdjustKeyboardInsets
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    windowSize={7}
    contentContainerStyle={usePageContentStyle(gap)}
    {...listProps}
  />
);

export default PageList;
