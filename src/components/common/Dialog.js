import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../theme';
import ActionButton from './ActionButton';
import IconTile from './IconTile';
import Row from './Row';
import ThemedText from './ThemedText';

/** Asks for confirmation while it is mounted. `children` are displayed above the buttons. */
const Dialog = ({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) => (
  <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onCancel}>
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.dialog}>
          <View style={styles.summary}>
            <IconTile name={icon} size={56} isRound isDestructive={isDestructive} />
            <ThemedText role="heading" variant="subtitle" style={styles.title}>
              {title}
            </ThemedText>
            <ThemedText variant="detail" color="secondary" style={styles.message}>
              {message}
            </ThemedText>
          </View>
          {children}
          <Row gap={space.cardGap}>
            <ActionButton label="취소" variant="neutral" style={styles.button} onPress={onCancel} />
            <ActionButton
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              style={styles.button}
              onPress={onConfirm}
            />
          </Row>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.backdrop, flex: 1 },
  content: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: space.page },
  dialog: {
    backgroundColor: palette.card,
    borderRadius: radii.large,
    gap: 18,
    maxWidth: 340,
    padding: 24,
    width: '100%',
  },
  summary: { alignItems: 'center' },
  title: { marginTop: 12, textAlign: 'center' },
  message: { alignSelf: 'stretch', marginTop: 6, textAlign: 'center' },
  button: { flex: 1 },
});

export default Dialog;
