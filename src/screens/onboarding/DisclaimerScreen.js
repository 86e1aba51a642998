import { ScrollView, StyleSheet, View } from 'react-native';

import ActionButton from '../../components/common/ActionButton';
import ScreenFooter from '../../components/common/ScreenFooter';
import ThemedText from '../../components/common/ThemedText';
import DisclaimerNotices from '../../components/onboarding/DisclaimerNotices';
import WelcomeHero from '../../components/onboarding/WelcomeHero';
import { useRecordStore } from '../../context/UserRecordsContext';
import { space } from '../../theme';

const DisclaimerScreen = () => {
  const store = useRecordStore();
  const acceptDisclaimer = () =>
    store.mergeRecord('settings', { disclaimerAcceptedAt: new Date().toISOString() });

  return (
    <View style={styles.screen}>
      <WelcomeHero />
      <ScrollView contentContainerStyle={styles.notices}>
        <ThemedText role="heading" variant="title">
          시작하기 전에 확인해 주세요
        </ThemedText>
        <DisclaimerNotices />
      </ScrollView>
      <ScreenFooter>
        <ActionButton label="확인" isLarge onPress={acceptDisclaimer} />
      </ScreenFooter>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notices: { gap: space.cardGap, paddingHorizontal: space.page, paddingTop: 20 },
});

export default DisclaimerScreen;
