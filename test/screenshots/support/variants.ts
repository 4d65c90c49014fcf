import path from 'node:path';

import type {Language} from '../../../src/api/generated';

export const OUTPUT_DIRECTORY = path.resolve(
  __dirname,
  '../../../out/screenshots',
);

export const PHONES = {
  390: {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  320: {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
};

export interface Display {
  colorScheme: 'light' | 'dark';
  width: keyof typeof PHONES;
}

/** A scene plays once per variant, and is then captured on each of its displays. */
export interface Variant {
  language: Language;
  data: 'demo' | 'extremes';
  displays: Display[];
}

export const VARIANTS: Record<string, Variant> = {
  en: {
    language: 'en',
    data: 'demo',
    displays: [
      {colorScheme: 'light', width: 390},
      {colorScheme: 'dark', width: 390},
      {colorScheme: 'light', width: 320},
    ],
  },
  hi: {
    language: 'hi',
    data: 'demo',
    displays: [
      {colorScheme: 'light', width: 390},
      {colorScheme: 'dark', width: 320},
    ],
  },
  extremes: {
    language: 'en',
    data: 'extremes',
    displays: [{colorScheme: 'light', width: 320}],
  },
};
