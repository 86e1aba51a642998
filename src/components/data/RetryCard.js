import { StyleSheet } from 'react-native';

import Card from '../common/Card';
import InlineRetry from './InlineRetry';

const RetryCard = ({ message }) => (
  <Card style={styles.card}>
    <InlineRetry message={message} />
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});

export default RetryCard;
