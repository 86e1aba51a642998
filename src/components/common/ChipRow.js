import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '../../theme';
import Chip from './Chip';

/** A single-choice row that scrolls to the screen's edges and keeps the selected chip in view. */
const ChipRow = ({ label, options, value, onChange }) => {
  const scrollViewRef = useRef(null);
  const windowWidth = useWindowDimensions().width;

  const centerChip = ({ nativeEvent: { layout } }) =>
    scrollViewRef.current?.scrollTo({
      x: Math.max(layout.x + (layout.width - windowWidth) / 2, 0),
    });

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onLayout={(event) => option.value === value && centerChip(event)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -space.page },
  content: { gap: space.small, paddingHorizontal: space.page },
});

export default ChipRow;
