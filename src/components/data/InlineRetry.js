import { StyleSheet } from 'react-native';

import { PARTITION_UNAVAILABLE_MESSAGE } from '../../i18n/labels';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';
import RetryLink from './RetryLink';

/** Replaces the part of a card whose dataset is neither cached nor reachable. */
const InlineRetry = ({ message = PARTITION_UNAVAILABLE_MESSAGE }) => (
  <Row gap={6}>
    <Icon name="cloud-offline-outline" size={16} color="secondary" />
    <ThemedText variant="caption" color="secondary" style={styles.message}>
      {message}
    </ThemedText>
    <RetryLink />
  </Row>
);

const styles = StyleSheet.create({
  message: { flex: 1 },
});

export default InlineRetry;
