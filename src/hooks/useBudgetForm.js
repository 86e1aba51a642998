import { useFormik } from 'formik';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';

import { useRecord, useRecordStore } from '../context/UserRecordsContext';
import { DEFAULT_BUDGET } from '../domain/budget';
import { budgetFormSchema, toBudget, toFormValues } from '../domain/budgetForm';
import { formatInteger } from '../i18n/format';
import { combineStatuses } from './useDataset';
import { useNeighbourhoodSummaries } from './useNeighbourhoodSummaries';

/**
 * The budget sheet's formik state. `matchCount` is the number of complexes in `neighbourhoods`
 * that fit the edited budget, or null while it is invalid or a partition is not loaded.
 */
export function useBudgetForm({ neighbourhoods, onSaved }) {
  const store = useRecordStore();
  const savedBudget = useRecord('budget');
  const form = useFormik({
    initialValues: toFormValues(savedBudget, formatInteger),
    validationSchema: budgetFormSchema,
    onSubmit: (values) => {
      store.updateRecord('budget', () => toBudget(values, savedBudget));
      onSaved();
    },
  });

  // formik validates asynchronously, so `form.isValid` is one render behind `form.values`.
  const editedBudget = useMemo(
    () => (budgetFormSchema.isValidSync(form.values) ? toBudget(form.values, savedBudget) : null),
    [form.values, savedBudget],
  );
  const summaries = useNeighbourhoodSummaries(neighbourhoods, editedBudget ?? savedBudget);
  const isCountKnown =
    editedBudget && summaries.length > 0 && combineStatuses(summaries) === 'ready';

  return {
    form,
    isValid: editedBudget !== null,
    matchCount: isCountKnown ? sumBy(summaries, ({ summary }) => summary.matches.length) : null,
    resetToDefault: () => form.setValues(toFormValues(DEFAULT_BUDGET, formatInteger)),
  };
}
