import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {
  expenseSchema,
  type ExpenseValues,
  type InitialValues,
} from './formValues';

export type ExpenseFormState = UseFormReturn<ExpenseValues>;

/** Reads `initialValues` once, so a refetch never replaces what the user typed. */
export function useExpenseForm(initialValues: InitialValues): ExpenseFormState {
  return useForm<ExpenseValues>({
    defaultValues: initialValues,
    resolver: yupResolver(expenseSchema),
  });
}
