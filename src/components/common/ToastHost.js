import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { elevations, palette, radii, space } from '../../theme';
import TitleBlock from './TitleBlock';

// Below a title bar, so that a toast does not cover the back button.
const TOP_OFFSET = 70;
const STRIPE_COLORS = { info: palette.primary, warning: palette.star, error: palette.error };

const ToastCard = ({ type, text1, text2, isVisible }) => {
  useAnnouncement(isVisible ? text1 : null);

  return (
    <View aria-hidden={!isVisible} style={[styles.card, { borderLeftColor: STRIPE_COLORS[type] }]}>
      <TitleBlock title={text1} subtitle={text2} />
    </View>
  );
};

const renderToast = (props) => <ToastCard {...props} />;
const TOAST_CONFIG = { info: renderToast, warning: renderToast, error: renderToast };

const ToastHost = () => (
  <Toast config={TOAST_CONFIG} type="info" topOffset={useSafeAreaInsets().top + TOP_OFFSET} />
);

const styles = StyleSheet.create({
  card: {
    ...elevations.floating,
    alignSelf: 'stretch',
    backgroundColor: palette.card,
    borderLeftWidth: 5,
    borderRadius: radii.small,
    flexDirection: 'row',
    marginHorizontal: space.page,
    padding: space.medium,
  },
});

export default ToastHost;
