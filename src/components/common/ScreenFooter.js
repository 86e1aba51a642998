import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme';

/** Holds a screen's main action above the home indicator. */
const ScreenFooter = ({ children }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + space.tiny, space.page);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.page, paddingTop: space.cardGap },
});

export default ScreenFooter;
