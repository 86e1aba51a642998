import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import Divider from './Divider';
import IconButton from './IconButton';
import Row from './Row';
import ScreenFooter from './ScreenFooter';
import ThemedText from './ThemedText';

/**
 * The layout of a form in a ModalSheet. The library shortens a sheet's content by the keyboard's
 * height, so `footer`, the last item of that column, stays above the keyboard.
 */
const SheetForm = ({ title, footer, scrollViewRef, onClose, children }) => (
  <>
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
  </>
);

const styles = StyleSheet.create({
  header: { paddingLeft: space.page, paddingRight: 6 },
  content: { gap: space.medium, padding: space.page, paddingTop: space.tiny },
});

export default SheetForm;
