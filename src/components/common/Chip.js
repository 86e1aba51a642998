import { StyleSheet } from 'react-native';

import { palette, radii, sizes, space } from '../../theme';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** `role` is radio in a single-choice group and checkbox when the chip toggles on its own. */
const Chip = ({ label, icon, isSelected, role = 'radio', ...props }) => {
  const color = isSelected ? 'primary' : 'secondary';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <ThemedText variant="detail" weight={isSelected ? 'semibold' : 'regular'} color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.tiny,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space.medium,
  },
  selected: { backgroundColor: palette.primaryTint, borderColor: palette.primary },
});

export default Chip;
