import { StyleSheet, View } from 'react-native';

import ThemedText from './ThemedText';

/** A title above an optional subtitle. Takes the remaining width of a row. */
const TitleBlock = ({ title, subtitle, titleVariant = 'body' }) => (
  <View style={styles.block}>
    <ThemedText variant={titleVariant} weight="bold">
      {title}
    </ThemedText>
    {Boolean(subtitle) && (
      <ThemedText variant="caption" color="secondary">
        {subtitle}
      </ThemedText>
    )}
  </View>
);

const styles = StyleSheet.create({
  block: { flex: 1, gap: 1 },
});

export default TitleBlock;
