import { StyleSheet } from 'react-native';

import { palette, space } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';

const Banner = ({ icon, message, action }) => (
  <Row style={styles.banner}>
    <Icon name={icon} size={16} color="warningText" />
    <ThemedText variant="caption" color="warningText" style={styles.message}>
      {message}
    </ThemedText>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  banner: { backgroundColor: palette.warningFill, paddingHorizontal: space.page },
  message: { flex: 1, paddingVertical: 6 },
});

export default Banner;
