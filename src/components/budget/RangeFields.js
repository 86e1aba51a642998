import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { getIn } from 'formik';
import uniq from 'lodash/uniq';
import { StyleSheet, View } from 'react-native';

import { parseIntegerInput } from '../../domain/budgetForm';
import { formatInteger } from '../../i18n/format';
import { space } from '../../theme';
import FieldError from '../common/FieldError';
import TextField from '../common/TextField';
import ThemedText from '../common/ThemedText';

const BOUND_LABELS = { min: '최소', max: '최대' };
const MAX_INPUT_LENGTH = 20;

/** The minimum and maximum fields of the formik range at `name`. `formatEcho` restates a value. */
const RangeFields = ({ form, name, quantityLabel, unit, formatEcho, onFocusChange }) => {
  const range = getIn(form.values, name);
  const errors = getIn(form.errors, name, {});

  const renderField = (bound) => {
    const value = parseIntegerInput(range[bound]);
    const setText = (text) => form.setFieldValue(`${name}.${bound}`, text);

    return (
      <View style={styles.column}>
        <TextField
          InputComponent={BottomSheetTextInput}
          label={`${BOUND_LABELS[bound]} ${quantityLabel}`}
          placeholder={BOUND_LABELS[bound]}
          inputMode="numeric"
          maxLength={MAX_INPUT_LENGTH}
          value={range[bound]}
          hasError={Boolean(errors[bound])}
          trailing={
            <ThemedText variant="caption" color="secondary">
              {unit}
            </ThemedText>
          }
          onBlur={() => {
            onFocusChange(false);
            if (Number.isSafeInteger(value)) setText(formatInteger(value));
          }}
          onChangeText={setText}
          onFocus={() => onFocusChange(true)}
        />
        {formatEcho && (
          <ThemedText variant="caption" color="primary" style={styles.echo}>
            {value > 0 && formatEcho(value)}
          </ThemedText>
        )}
      </View>
    );
  };

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {renderField('min')}
        {renderField('max')}
      </View>
      {uniq(Object.values(errors)).map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: space.tiny },
  fields: { flexDirection: 'row', gap: space.cardGap },
  column: { flex: 1, gap: space.tiny },
  echo: { minHeight: 18, paddingLeft: space.tiny },
});

export default RangeFields;
