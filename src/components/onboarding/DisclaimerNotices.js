import { useNavigation } from '@react-navigation/native';

import ActionButton from '../common/ActionButton';
import Footnote from '../common/Footnote';
import MenuRow from '../common/MenuRow';
import AnalyticsSwitchRow from './AnalyticsSwitchRow';

const DisclaimerNotices = () => {
  const navigation = useNavigation();

  return (
    <>
      <MenuRow
        icon="shield-checkmark-outline"
        title="정부 기관과 무관한 민간 서비스입니다"
        subtitle="공공데이터를 활용하지만 어떤 정부·공공기관과도 제휴하거나 이를 대표하지 않습니다."
      />
      <MenuRow
        icon="document-text-outline"
        title="집값을 예측하지 않습니다"
        subtitle="신고된 실거래가와 이를 바탕으로 계산한 값만 보여 드립니다. 지금 나온 매물이 아닙니다."
      />
      <AnalyticsSwitchRow subtitle="열어 본 화면, 직장 시·군·구, 비교 저장 횟수만 집계합니다. 이름, 연락처, 현재 위치는 묻지 않으며 언제든 끌 수 있습니다." />
      <Footnote>지도 탭을 열면 Mapbox에서 배경 지도를 내려받습니다.</Footnote>
      <ActionButton
        label="데이터 출처 보기"
        variant="link"
        onPress={() => navigation.navigate('DataSources')}
      />
    </>
  );
};

export default DisclaimerNotices;
