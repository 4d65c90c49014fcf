export * from '../../e2e/support/accounts';
export * from '../../e2e/support/device';
export * from '../../e2e/support/records';
export {expect} from '@playwright/test';
export {getLatestMaterialsDate} from './businesses';
export {scene, type SceneContext} from './scene';
