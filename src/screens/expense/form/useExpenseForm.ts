import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type UseFormReturn} from 'react-hook-form';

import type {ExpenseInput} from '../../../navigation/types';
import {expenseSchema, type ExpenseValues} from './formValues';
import {useInputBackup} from './useInputBackup';

export type ExpenseFormState = UseFormReturn<ExpenseValues>;

/** Reads `initialValues` once, so a refetch never replaces what the user typed. */
export function useExpenseForm(initialValues: ExpenseInput): ExpenseFormState {
  const form = useForm<ExpenseValues>({
    defaultValues: initialValues,
    resolver: yupResolver(expenseSchema),
  });
  useInputBackup(form);
  return form;
}
