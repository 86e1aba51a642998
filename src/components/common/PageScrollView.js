import { ScrollView } from 'react-native';

import { usePageContentStyle } from '../../hooks/usePageContentStyle';

const PageScrollView = ({ gap, children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={usePageContentStyle(gap)}>
    {children}
  </ScrollView>
);

export default PageScrollView;
