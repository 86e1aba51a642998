import { StyleSheet, View } from 'react-native';

import { elevations, palette, radii } from '../../theme';

const THUMB_INSET = 2;

/** Draws a switch's state. The row that contains it has the switch role and handles presses. */
const SwitchIndicator = ({ isOn, isSmall = false }) => {
  const thumbSize = isSmall ? 16 : 24;

  return (
    <View style={[styles.track, { width: thumbSize * 2 }, isOn && styles.trackOn]}>
      <View style={[styles.thumb, { width: thumbSize, height: thumbSize }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { backgroundColor: palette.switchOff, borderRadius: radii.pill, padding: THUMB_INSET },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { ...elevations.control, backgroundColor: palette.card, borderRadius: radii.pill },
});

export default SwitchIndicator;
