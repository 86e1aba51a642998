import { StyleSheet, View } from 'react-native';

import { useRecord, useRecordStore } from '../../context/UserRecordsContext';
import { AGE_BANDS, SEXES } from '../../domain/residences';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { AGE_BAND_LABELS, SEX_LABELS, toOptions } from '../../i18n/labels';
import { space } from '../../theme';
import InlineSwitch from '../common/InlineSwitch';
import Notice from '../common/Notice';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';

const AGE_BAND_OPTIONS = toOptions(['all', ...AGE_BANDS], AGE_BAND_LABELS);
const SEX_OPTIONS = toOptions(['all', ...SEXES], SEX_LABELS);

const RankingFilters = () => {
  const store = useRecordStore();
  const filter = useRecord('homeFilter');
  const [{ district, statRegion }] = useWorkplaces();
  const updateFilter = (fields) => store.mergeRecord('homeFilter', fields);

  return (
    <View style={styles.filters}>
      <SegmentedControl
        label="연령대"
        options={AGE_BAND_OPTIONS}
        value={filter.ageBand}
        onChange={(ageBand) => updateFilter({ ageBand })}
      />
      <Row gap={12}>
        <SegmentedControl
          label="성별"
          options={SEX_OPTIONS}
          value={filter.sex}
          style={styles.sexControl}
          onChange={(sex) => updateFilter({ sex })}
        />
        <InlineSwitch
          label="예산 맞는 곳만"
          isOn={filter.isBudgetOnly}
          onChange={(isBudgetOnly) => updateFilter({ isBudgetOnly })}
        />
      </Row>
      {district !== statRegion && (
        <Notice text={`행정구역 개편 전의 통계여서 ${statRegion.nameKo} 전체 기준입니다.`} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { gap: space.cardGap },
  sexControl: { flex: 1 },
});

export default RankingFilters;
