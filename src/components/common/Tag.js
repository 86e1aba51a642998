import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../theme';
import ThemedText from './ThemedText';

const COLORS_BY_TONE = {
  neutral: { fill: 'tagFill', text: 'body' },
  primary: { fill: 'primaryTint', text: 'primary' },
  warning: { fill: 'warningFill', text: 'warningText' },
  error: { fill: 'errorTint', text: 'error' },
};

const Tag = ({ label, tone = 'neutral' }) => {
  const { fill, text } = COLORS_BY_TONE[tone];

  return (
    <View style={[styles.tag, { backgroundColor: palette[fill] }]}>
      <ThemedText variant="caption" color={text}>
        {label}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: { borderRadius: radii.pill, paddingHorizontal: space.small, paddingVertical: 3 },
});

export default Tag;
