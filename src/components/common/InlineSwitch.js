import { StyleSheet } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes } from '../../theme';
import SwitchIndicator from './SwitchIndicator';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const InlineSwitch = ({ label, isOn, onChange }) => (
  <Touchable role="switch" aria-checked={isOn} style={styles.row} onPress={() => onChange(!isOn)}>
    <ThemedText
      variant="caption"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      color={isOn ? 'primary' : 'secondary'}
    >
      {label}
    </ThemedText>
    <SwitchIndicator isOn={isOn} isSmall />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: sizes.touchTarget },
});

export default InlineSwitch;
