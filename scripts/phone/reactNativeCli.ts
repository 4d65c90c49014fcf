import {execFileSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const OUTPUT_DIRECTORY = 'out/phone';

export function runReactNative(...args: string[]): string {
  return execFileSync('node_modules/.bin/react-native', args, {
    encoding: 'utf8',
  });
}
