import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import {
  FONT_FAMILY,
  fontWeights,
  MAX_FONT_SCALE,
  palette,
  radii,
  sizes,
  space,
} from '../../theme';
import Row from './Row';

/** `leading` and `trailing` sit inside the border. A sheet passes its own `InputComponent`. */
const TextField = ({
  label,
  leading,
  trailing,
  hasError = false,
  InputComponent = TextInput,
  style,
  onBlur,
  onFocus,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row style={[styles.field, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <InputComponent
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.secondary}
        style={[styles.input, inputProps.value !== '' && styles.filledInput]}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  field: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: radii.medium,
    borderWidth: 1,
    height: sizes.field,
    paddingHorizontal: space.medium,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.error },
  input: {
    alignSelf: 'stretch',
    color: palette.heading,
    flex: 1,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    minWidth: 0,
    padding: 0,
  },
  filledInput: { fontWeight: fontWeights.semibold },
});

export default TextField;
