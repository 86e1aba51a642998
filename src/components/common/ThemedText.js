import { Children } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

import { FONT_FAMILY, fontVariants, fontWeights, MAX_FONT_SCALE, palette } from '../../theme';

const WORD_JOINER = '\u2060';

/** Android breaks Korean lines between any two syllables and has no text prop to prevent it. */
const joinSyllables = (child) =>
  typeof child === 'string' ? child.replace(/[가-힣](?=[가-힣])/g, `$&${WORD_JOINER}`) : child;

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
    {Platform.OS === 'android' ? Children.map(children, joinSyllables) : children}
  </Text>
);

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, fontVariant: ['tabular-nums'] },
});

export default ThemedText;
