import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';
import {VARIANTS, type Variant} from './support/variants';

export default defineConfig<object, {variant: Variant}>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../out/screenshot-failures',
  reporter: [['list'], ['./support/ContactSheetReporter.ts']],
  // Signing in cancels the last code, so demo accounts cannot sign in concurrently.
  workers: 1,
  use: {
    ...baseConfig.use,
    contextOptions: {reducedMotion: 'reduce'},
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
  },
  projects: Object.entries(VARIANTS).map(([name, variant]) => ({
    name,
    use: {variant},
  })),
});
