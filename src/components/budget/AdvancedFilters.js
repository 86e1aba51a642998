import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SUBWAY_DISTANCE_LIMITS_M } from '../../domain/budget';
import { describeAdvancedFilters } from '../../i18n/budgetText';
import { formatDistance } from '../../i18n/format';
import { sizes, space } from '../../theme';
import Icon from '../common/Icon';
import Section from '../common/Section';
import SegmentedControl from '../common/SegmentedControl';
import SwitchRow from '../common/SwitchRow';
import TitleBlock from '../common/TitleBlock';
import Touchable from '../common/Touchable';

const SUBWAY_DISTANCE_OPTIONS = [
  { value: null, label: '제한 없음' },
  ...SUBWAY_DISTANCE_LIMITS_M.map((value) => ({ value, label: `${formatDistance(value)} 이내` })),
];

/** The collapsed part of the budget sheet. `onExpand` runs once its fields have a layout. */
const AdvancedFilters = ({ form, onExpand }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const { values, setFieldValue } = form;

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <TitleBlock
          title="상세 조건"
          subtitle={describeAdvancedFilters(values) || '역까지 거리, 전세 갱신 제외, 면적별 예산'}
        />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields} onLayout={onExpand}>
          <Section title="역까지 직선거리">
            <SegmentedControl
              label="역까지 직선거리"
              options={SUBWAY_DISTANCE_OPTIONS}
              value={values.maxSubwayDistanceM}
              onChange={(value) => setFieldValue('maxSubwayDistanceM', value)}
            />
          </Section>
          <SwitchRow
            title="전세 갱신 계약 제외"
            subtitle="갱신 보증금은 새로 계약할 때의 금액과 다릅니다."
            isOn={values.excludesRenewals}
            onChange={(isOn) => setFieldValue('excludesRenewals', isOn)}
          />
          <SwitchRow
            title="일부 면적만 맞아도 보기"
            subtitle="예산에 맞는 면적이 있는 단지도 포함합니다."
            isOn={values.matchesAnySize}
            onChange={(isOn) => setFieldValue('matchesAnySize', isOn)}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget },
  fields: { gap: space.cardGap },
});

export default AdvancedFilters;
