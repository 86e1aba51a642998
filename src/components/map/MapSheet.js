import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { space } from '../../theme';
import IconButton from '../common/IconButton';
import { SHEET_APPEARANCE, SHEET_HANDLE_HEIGHT } from '../common/sheetAppearance';

/** A sheet without a backdrop, so that the map stays usable while it is open. */
const MapSheet = ({ actions, onHeightChange, onClose, children }) => {
  useBackHandler(onClose, useIsFocused());

  return (
    <BottomSheet {...SHEET_APPEARANCE} enablePanDownToClose onClose={onClose}>
      <BottomSheetView
        style={styles.sheet}
        onLayout={({ nativeEvent }) =>
          onHeightChange(nativeEvent.layout.height + SHEET_HANDLE_HEIGHT)
        }
      >
        <View testID="map-sheet" style={styles.body}>
          <View style={styles.content}>{children}</View>
          <IconButton icon="close" label="닫기" color="secondary" onPress={onClose} />
        </View>
        {actions}
      </BottomSheetView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  sheet: { gap: 12, paddingBottom: space.page, paddingHorizontal: space.page },
  body: { flexDirection: 'row', marginRight: -space.cardGap },
  content: { flex: 1, gap: space.small, paddingTop: space.small },
});

export default MapSheet;
