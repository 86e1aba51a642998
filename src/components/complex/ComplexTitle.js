import { StyleSheet } from 'react-native';

import { BUILDING_TYPE_LABELS } from '../../i18n/labels';
import Row from '../common/Row';
import Tag from '../common/Tag';
import ThemedText from '../common/ThemedText';

const ComplexTitle = ({ name, type }) => (
  <Row>
    <ThemedText variant="heading" style={styles.name}>
      {name}
    </ThemedText>
    {type && <Tag label={BUILDING_TYPE_LABELS[type]} />}
  </Row>
);

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});

export default ComplexTitle;
