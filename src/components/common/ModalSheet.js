import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { palette } from '../../theme';
import { SHEET_APPEARANCE } from './sheetAppearance';

const SNAP_POINTS = ['86%'];
const DismissContext = createContext(null);

/** Returns the function that closes the enclosing sheet. */
export const useSheetDismissal = () => use(DismissContext);

const Backdrop = ({ style, ...props }) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityLabel={null}
    accessibilityRole={null}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={1}
    style={[style, styles.backdrop]}
  />
);

const ModalContainer = ({ children }) => (
  <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
    {children}
  </View>
);

/** Opens when it is mounted. Unmount it only in `onClose`, which follows the closing animation. */
const ModalSheet = ({ onClose, children }) => {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();

  const dismissSheet = useCallback(() => {
    sheetRef.current.dismiss();
    Keyboard.dismiss();
  }, []);
  useBackHandler(dismissSheet);
  useEffect(() => {
    sheetRef.current.present();
  }, []);

  return (
    <BottomSheetModal
      {...SHEET_APPEARANCE}
      ref={sheetRef}
      backdropComponent={Backdrop}
      containerComponent={ModalContainer}
      enableContentPanningGesture={false}
      enableDynamicSizing={false}
      keyboardBehavior="fillParent"
      keyboardBlurBehavior="restore"
      snapPoints={SNAP_POINTS}
      topInset={insets.top}
      onDismiss={onClose}
    >
      <DismissContext value={dismissSheet}>{children}</DismissContext>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: palette.backdrop },
});

export default ModalSheet;
