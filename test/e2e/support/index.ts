export {expect} from '@playwright/test';

export * from './accounts';
export * from './device';
export * from './fixtures';
export * from './records';
