import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, radii, sizes, space } from '../../theme';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { fill: 'primary', text: 'inverse' },
  tinted: { fill: 'primaryTint', text: 'primary' },
  outlined: { fill: 'card', text: 'primary' },
  neutral: { fill: 'track', text: 'body' },
  destructive: { fill: 'error', text: 'inverse' },
  link: { text: 'primary' },
  destructiveLink: { text: 'error' },
};

const ActionButton = ({
  label,
  icon,
  variant = 'primary',
  isLarge = false,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) => {
  const { fill, text } = COLORS_BY_VARIANT[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        variant === 'outlined' && styles.outlined,
        { backgroundColor: palette[fill] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={palette[text]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={text} />}
      <ThemedText
        variant={isLarge ? 'heading' : 'body'}
        weight="semibold"
        color={text}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.medium,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: space.page,
    paddingVertical: space.tiny,
  },
  large: { minHeight: sizes.field },
  outlined: { borderColor: palette.primaryOutline, borderWidth: 1 },
  label: { textAlign: 'center' },
});

export default ActionButton;
