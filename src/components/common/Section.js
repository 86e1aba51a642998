import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import Row from './Row';
import ThemedText from './ThemedText';

/** A titled group of controls or rows. */
const Section = ({ title, isOptional = false, onLayout, children }) => (
  <View style={styles.section} onLayout={onLayout}>
    <Row gap={space.tiny}>
      <ThemedText role="heading" weight="bold">
        {title}
      </ThemedText>
      {isOptional && (
        <ThemedText variant="caption" color="secondary">
          선택
        </ThemedText>
      )}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.small },
});

export default Section;
