import type {expense as english} from '../en/expense';

export const expense: typeof english = {};
