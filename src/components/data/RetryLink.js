import { StyleSheet } from 'react-native';

import { useDataRefresh } from '../../hooks/useDataRefresh';
import { RETRY_LABEL } from '../../i18n/labels';
import { sizes } from '../../theme';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';

const RetryLink = ({ color = 'primary' }) => {
  const { refreshData, isRefreshing } = useDataRefresh();

  return (
    <Touchable
      aria-busy={isRefreshing}
      disabled={isRefreshing}
      style={styles.link}
      onPress={refreshData}
    >
      <ThemedText variant="caption" weight="bold" color={color}>
        {RETRY_LABEL}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
});

export default RetryLink;
