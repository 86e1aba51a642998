import { Children } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

import { FONT_FAMILY, fontVariants, fontWeights, MAX_FONT_SCALE, palette } from '../../theme';
import { joinPhrases, joinSyllables } from '../../utils/lineBreaks';

function restrictLineBreaks(child) {
  if (typeof child !== 'string') return child;
  // Android breaks Korean lines between any two syllables and has no text prop to prevent it.
  return Platform.OS === 'android' ? joinSyllables(joinPhrases(child)) : joinPhrases(child);
}

/** `variant`, `weight` and `color` are keys of the theme's fontVariants, fontWeights and palette. */
const ThemedText = ({ variant = 'body', weight, color = 'heading', style, children, ...props }) => (
  <Text
    lineBreakStrategyIOS="hangul-word"
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      styles.text,
      fontVariants[variant],
      { color: palette[color] },
      weight && { fontWeight: fontWeights[weight] },
      style,
    ]}
    {...props}
  >
    {Children.map(children, restrictLineBreaks)}
  </Text>
);

const styles = StyleSheet.create({
  // Text wraps in a row instead of overflowing it.
  text: { flexShrink: 1, minWidth: 0, fontFamily: FONT_FAMILY, fontVariant: ['tabular-nums'] },
});

export default ThemedText;
