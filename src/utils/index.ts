export * from './amountInput';
export * from './dateFormat';
export * from './dates';
export * from './fieldRules';
export * from './memberName';
export * from './money';
export * from './rejectReasons';
export * from './text';
