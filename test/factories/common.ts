import {randomUUID} from 'node:crypto';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const ORGANIZATION_ID = '00000000-0000-4000-8000-000000000002';
export const ADMIN_ID = '00000000-0000-4000-8000-000000000003';
export const EMPLOYEE_ID = '00000000-0000-4000-8000-000000000004';
export const ADMIN_NAME = 'Anil Sharma';
export const EMPLOYEE_NAME = 'Ramesh Kumar';

export const createId = (): string => randomUUID();

export function getTimestamp(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * 86_400_000).toISOString();
}

/** Returns a factory that merges its argument over fresh defaults. */
export function defineFactory<Value>(getDefaults: () => Value) {
  return (overrides: Partial<Value> = {}): Value => ({
    ...getDefaults(),
    ...overrides,
  });
}

export function buildPage<Item>(
  items: Item[] = [],
  nextCursor: string | null = null,
) {
  return {items, next_cursor: nextCursor};
}
