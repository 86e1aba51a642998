import PageScrollView from '../../components/common/PageScrollView';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import DisclaimerNotices from '../../components/onboarding/DisclaimerNotices';

const NoticesScreen = () => (
  <Screen header={<StackHeader title="이용 안내" />}>
    <PageScrollView>
      <DisclaimerNotices />
    </PageScrollView>
  </Screen>
);

export default NoticesScreen;
