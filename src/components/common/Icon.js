import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { palette } from '../../theme';

/** A decorative icon. The control that contains it carries the accessibility label. */
const Icon = ({ name, size = 20, color = 'primary' }) => (
  <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
);

export default Icon;
