import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { palette, space } from '../../theme';
import Divider from './Divider';
import IconButton from './IconButton';
import Row from './Row';
import ScreenFooter from './ScreenFooter';
import { SHEET_APPEARANCE } from './sheetAppearance';
import ThemedText from './ThemedText';

const SNAP_POINTS = ['86%'];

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
  <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
    {children}
  </View>
);

/**
 * A modal bottom sheet that is open while it is mounted. The library shortens a sheet's content
 * by the keyboard's height, so `footer`, the last item of that column, stays above the keyboard.
 */
const FormSheet = ({ title, footer, scrollViewRef, onClose, children }) => {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();

  useBackHandler(onClose);
  useEffect(() => {
    sheetRef.current.present();
    return () => Keyboard.dismiss();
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
      <Row isSpread style={styles.header}>
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
        <IconButton icon="close" label="닫기" color="secondary" onPress={onClose} />
      </Row>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </BottomSheetScrollView>
      <Divider />
      <ScreenFooter>{footer}</ScreenFooter>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: palette.backdrop },
  header: { paddingLeft: space.page, paddingRight: 6 },
  content: { gap: space.medium, padding: space.page, paddingTop: space.tiny },
});

export default FormSheet;
