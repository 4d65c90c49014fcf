export * from './amountInput';
export * from './dateFormat';
export * from './dates';
export * from './fieldRules';
export * from './money';
export * from './text';
