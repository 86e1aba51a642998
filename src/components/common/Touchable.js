import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../../theme';

/** A Pressable with the theme's pressed and disabled feedback. */
const Touchable = ({ role = 'button', disabled = false, style, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default Touchable;
