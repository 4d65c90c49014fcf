export * from './accounts';
export * from './cash';
export * from './common';
export * from './expenses';
export * from './members';
export * from './reports';
