import { StyleSheet, View } from 'react-native';

import { elevations, MAX_COMPACT_FONT_SCALE, palette, radii, sizes } from '../../theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const TRACK_INSET = 3;

const COLORS_BY_APPEARANCE = {
  onPage: { track: 'track', text: 'secondary', selection: 'card', selectedText: 'primary' },
  onMap: { track: 'card', text: 'secondary', selection: 'primary', selectedText: 'inverse' },
  onHeader: {
    track: 'headerRaised',
    text: 'secondaryOnHeader',
    selection: 'primary',
    selectedText: 'inverse',
  },
};

/** Labels of up to four characters get equal widths, and a longer label gets more. */
const getSegmentWeight = (label) => 4 + Math.max(label.length, 4);

const SegmentedControl = ({ label, options, value, onChange, appearance = 'onPage', style }) => {
  const colors = COLORS_BY_APPEARANCE[appearance];
  const selectedStyle = { ...elevations.control, backgroundColor: palette[colors.selection] };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette[colors.track] }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, { flex: getSegmentWeight(option.label) }]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.face, isSelected && selectedStyle]}>
              <ThemedText
                variant="detail"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? colors.selectedText : colors.text}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    borderRadius: radii.medium,
    flexDirection: 'row',
    paddingHorizontal: TRACK_INSET,
  },
  segment: { minHeight: sizes.touchTarget, paddingVertical: TRACK_INSET },
  face: { borderRadius: radii.medium - TRACK_INSET, flexGrow: 1, justifyContent: 'center' },
  label: { textAlign: 'center' },
});

export default SegmentedControl;
