import { StyleSheet } from 'react-native';

import { palette, radii, space } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import ThemedText from './ThemedText';

const Notice = ({ text, isWarning = false }) => (
  <Row gap={space.cardGap} style={[styles.notice, isWarning && styles.warning]}>
    <Icon
      name={isWarning ? 'alert-circle-outline' : 'information-circle-outline'}
      color={isWarning ? 'warningText' : 'primary'}
    />
    <ThemedText variant="detail" color={isWarning ? 'warningText' : 'body'} style={styles.text}>
      {text}
    </ThemedText>
  </Row>
);

const styles = StyleSheet.create({
  notice: {
    backgroundColor: palette.primaryTint,
    borderColor: palette.primaryOutline,
    borderRadius: radii.medium,
    borderWidth: 1,
    padding: 12,
  },
  warning: { backgroundColor: palette.warningFill, borderColor: palette.warningFill },
  text: { flex: 1 },
});

export default Notice;
