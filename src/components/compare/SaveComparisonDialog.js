import { useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';

import { comparisonFormSchema } from '../../domain/comparison';
import { useComparisonSets } from '../../hooks/useComparisonSets';
import { describeComparedRegions } from '../../i18n/comparisonRows';
import { space } from '../../theme';
import Dialog from '../common/Dialog';
import FieldError from '../common/FieldError';
import TextField from '../common/TextField';

const SaveComparisonDialog = ({ columns, onClose }) => {
  const { saveComparisonSet } = useComparisonSets();
  const regionCodes = columns.map((column) => column.code);
  const form = useFormik({
    initialValues: { name: '' },
    validationSchema: comparisonFormSchema,
    onSubmit: ({ name }) => {
      saveComparisonSet(name.trim(), regionCodes);
      onClose();
    },
  });

  return (
    <Dialog
      icon="bookmark-outline"
      title="비교 저장"
      message={describeComparedRegions(columns)}
      confirmLabel="저장"
      onConfirm={form.submitForm}
      onCancel={onClose}
    >
      <View style={styles.field}>
        <TextField
          label="비교 이름"
          placeholder="이름 (예: 1순위 후보)"
          autoFocus
          enterKeyHint="done"
          value={form.values.name}
          hasError={Boolean(form.errors.name)}
          onChangeText={form.handleChange('name')}
          onSubmitEditing={form.submitForm}
        />
        <FieldError message={form.errors.name} />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.tiny },
});

export default SaveComparisonDialog;
