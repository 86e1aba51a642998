import ActionButton from '../../components/common/ActionButton';
import Screen from '../../components/common/Screen';
import StackHeader from '../../components/common/StackHeader';
import StateMessage from '../../components/common/StateMessage';
import NeighbourhoodDetail from '../../components/neighbourhood/NeighbourhoodDetail';
import { useRegionIndex } from '../../context/ReferenceDataContext';

/** `route.params.regionCode` is a statistics region, or the dong that is selected in it. */
const NeighbourhoodDetailScreen = ({ navigation, route }) => {
  const neighbourhood = useRegionIndex().resolveNeighbourhood(route.params.regionCode);

  if (!neighbourhood) {
    return (
      <Screen header={<StackHeader title="동네 정보" />}>
        <StateMessage
          icon="map-outline"
          title="최신 데이터에서 찾을 수 없는 지역입니다"
          hint="행정구역이 바뀌었을 수 있습니다."
        >
          <ActionButton label="돌아가기" onPress={() => navigation.goBack()} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <NeighbourhoodDetail
      neighbourhood={neighbourhood}
      onSelectRegion={(regionCode) => navigation.setParams({ regionCode })}
    />
  );
};

export default NeighbourhoodDetailScreen;
