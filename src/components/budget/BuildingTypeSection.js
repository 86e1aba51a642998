import xor from 'lodash/xor';
import { StyleSheet } from 'react-native';

import { BUILDING_TYPES } from '../../domain/budget';
import { BUILDING_TYPE_LABELS } from '../../i18n/labels';
import { space } from '../../theme';
import Chip from '../common/Chip';
import FieldError from '../common/FieldError';
import Row from '../common/Row';
import Section from '../common/Section';

const BuildingTypeSection = ({ form }) => {
  const { types } = form.values;

  return (
    <Section title="주택 유형">
      <Row wraps style={styles.chips}>
        {BUILDING_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={BUILDING_TYPE_LABELS[type]}
            icon={types.includes(type) ? 'checkmark' : 'add'}
            isSelected={types.includes(type)}
            onPress={() => form.setFieldValue('types', xor(types, [type]))}
          />
        ))}
      </Row>
      <FieldError message={form.errors.types} />
    </Section>
  );
};

const styles = StyleSheet.create({
  chips: { rowGap: space.small },
});

export default BuildingTypeSection;
