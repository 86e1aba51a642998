import ActionButton from '../../components/common/ActionButton';
import PageScrollView from '../../components/common/PageScrollView';
import Screen from '../../components/common/Screen';
import SkeletonCards from '../../components/common/SkeletonCards';
import StackHeader from '../../components/common/StackHeader';
import StateMessage from '../../components/common/StateMessage';
import ComplexDetail from '../../components/complex/ComplexDetail';
import LoadErrorMessage from '../../components/data/LoadErrorMessage';
import { useComplex } from '../../hooks/useComplex';
import { REMOVED_COMPLEX_MESSAGE } from '../../i18n/labels';

const TITLE = '단지 정보';

const ComplexDetailScreen = ({ navigation, route }) => {
  const { complexId, sizeM2 } = route.params;
  const loaded = useComplex(complexId);
  const { status } = loaded;
  if (loaded.complex) return <ComplexDetail title={TITLE} initialSizeM2={sizeM2} {...loaded} />;

  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <PageScrollView>
        {status === 'loading' && <SkeletonCards />}
        {status === 'failed' && <LoadErrorMessage />}
        {status === 'ready' && (
          <StateMessage
            icon="home-outline"
            title={REMOVED_COMPLEX_MESSAGE}
            hint="최근 3년간 신고된 거래가 없거나 주소가 바뀌었을 수 있습니다."
          >
            <ActionButton label="돌아가기" onPress={() => navigation.goBack()} />
          </StateMessage>
        )}
      </PageScrollView>
    </Screen>
  );
};

export default ComplexDetailScreen;
