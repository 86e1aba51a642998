import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import IconTile from './IconTile';
import ThemedText from './ThemedText';

/** An empty or error state, centred unless `isAboveKeyboard`. `children` are its actions. */
const StateMessage = ({ icon, title, hint, isAboveKeyboard = false, children }) => (
  <View style={[styles.container, !isAboveKeyboard && styles.centered]}>
    <IconTile name={icon} size={64} isRound />
    <ThemedText role="heading" variant="subtitle" style={styles.title}>
      {title}
    </ThemedText>
    {hint && (
      <ThemedText variant="detail" color="secondary" style={styles.hint}>
        {hint}
      </ThemedText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: space.page,
    paddingVertical: space.huge,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
  title: { marginTop: space.medium, textAlign: 'center' },
  hint: { marginTop: space.tiny, textAlign: 'center' },
  actions: { gap: space.tiny, marginTop: space.large, maxWidth: '100%', minWidth: 160 },
});

export default StateMessage;
