import { StyleSheet, View } from 'react-native';

import { elevations, palette, radii, space } from '../../theme';

export const SHEET_HANDLE_HEIGHT = 16;

const SheetBackground = ({ style }) => <View style={[style, styles.background]} />;

const SheetHandle = () => (
  <View style={styles.handle}>
    <View style={styles.handleBar} />
  </View>
);

/**
 * Props for every bottom sheet. The library's defaults have English accessibility labels and
 * make the whole sheet a single accessibility element.
 */
export const SHEET_APPEARANCE = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};

const styles = StyleSheet.create({
  background: {
    ...elevations.floating,
    backgroundColor: palette.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', height: SHEET_HANDLE_HEIGHT, paddingTop: space.small },
  handleBar: { backgroundColor: palette.outline, borderRadius: radii.pill, height: 4, width: 40 },
});
