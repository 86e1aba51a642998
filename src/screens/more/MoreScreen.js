import { version } from '../../../package.json';
import ActionButton from '../../components/common/ActionButton';
import Card from '../../components/common/Card';
import Dialog from '../../components/common/Dialog';
import HeroHeader from '../../components/common/HeroHeader';
import MenuRow from '../../components/common/MenuRow';
import PageScrollView from '../../components/common/PageScrollView';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import SavedComparisonsRow from '../../components/compare/SavedComparisonsRow';
import AnalyticsSwitchRow from '../../components/onboarding/AnalyticsSwitchRow';
import FarThresholdSlider from '../../components/transit/FarThresholdSlider';
import { useReferenceData } from '../../context/ReferenceDataContext';
import { useServices } from '../../context/ServicesContext';
import { useRecord } from '../../context/UserRecordsContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatComplexCount, formatDate, joinParts } from '../../i18n/format';
import { APP_NAME } from '../../i18n/labels';
import { space } from '../../theme';

const MoreScreen = ({ navigation }) => {
  const { metaByDataset } = useReferenceData();
  const { resetLocalData } = useServices();
  const favouriteCount = useRecord('favourites', (favourites) => favourites.length);
  const resetDialog = useDisclosure();

  return (
    <Screen header={<HeroHeader overline="가입 없이, 이 기기에만 저장합니다" title="더보기" />}>
      <PageScrollView gap={space.medium}>
        <Section title="내 목록">
          <MenuRow
            icon="star-outline"
            title="관심 단지"
            subtitle={formatComplexCount(favouriteCount)}
            onPress={() => navigation.navigate('Favourites')}
          />
          <SavedComparisonsRow />
        </Section>
        <Section title="설정">
          <Card>
            <FarThresholdSlider />
          </Card>
          <AnalyticsSwitchRow subtitle="앱 개선에만 사용합니다" />
        </Section>
        <Section title="정보">
          <MenuRow
            icon="server-outline"
            title="데이터 출처와 기준월"
            subtitle={joinParts(
              `거주 통계 ${formatDate(metaByDataset['residence-stats']?.refMonth)}`,
              `실거래 ${formatDate(metaByDataset['complex-details']?.refMonth)}`,
            )}
            onPress={() => navigation.navigate('DataSources')}
          />
          <MenuRow
            icon="shield-checkmark-outline"
            title="이용 안내"
            subtitle="정부 기관과 무관한 민간 서비스입니다"
            onPress={() => navigation.navigate('Notices')}
          />
          <MenuRow
            icon="information-circle-outline"
            title="앱 버전"
            subtitle={`${APP_NAME} ${version}`}
          />
        </Section>
        <ActionButton
          label="모든 데이터 초기화"
          icon="trash-outline"
          variant="destructiveLink"
          onPress={resetDialog.open}
        />
      </PageScrollView>
      {resetDialog.isOpen && (
        <Dialog
          icon="trash-outline"
          title="모든 데이터를 초기화할까요?"
          message="직장, 예산, 관심 단지, 저장한 비교와 내려받은 데이터가 삭제됩니다."
          confirmLabel="초기화"
          isDestructive
          onCancel={resetDialog.close}
          onConfirm={() => {
            resetDialog.close();
            resetLocalData();
          }}
        />
      )}
    </Screen>
  );
};

export default MoreScreen;
