import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';

import {dependencies} from '../../package.json';
import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  runReactNative,
  type PhonePlatform,
} from './reactNativeCli';

interface CliConfig {
  project: {android: {applicationId: string}};
  dependencies: Record<
    string,
    {platforms: Record<PhonePlatform, object | null>} | undefined
  >;
}

function listLibrariesToLink(platform: PhonePlatform): string[] {
  const linksFirebase =
    platform === 'android' || existsSync('ios/GoogleService-Info.plist');
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(
      name => linksFirebase || !name.startsWith('@react-native-firebase/'),
    )
    .filter(name =>
      readdirSync(`node_modules/${name}`).some(entry =>
        platform === 'android'
          ? entry === 'android'
          : entry.endsWith('.podspec'),
      ),
    );
}

export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runReactNative('config'));
  assert.equal(config.project.android.applicationId, 'com.rokad.app');
  for (const platform of PLATFORMS) {
    const unlinked = listLibrariesToLink(platform).filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(
      unlinked,
      [],
      `Not autolinked on ${platform}: ${unlinked}`,
    );
  }
}

export function checkCodegen(platform: PhonePlatform): void {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}/codegen`;
  runReactNative('codegen', '--platform', platform, '--outputPath', outputPath);
  const generatedPaths = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  });
  for (const name of listLibrariesToLink(platform)) {
    const {codegenConfig} = JSON.parse(
      readFileSync(`node_modules/${name}/package.json`, 'utf8'),
    );
    if (codegenConfig && !codegenConfig.includesGeneratedCode) {
      assert.ok(
        generatedPaths.some(path => path.includes(codegenConfig.name)),
        `Codegen wrote nothing for ${name} on ${platform}`,
      );
    }
  }
}

/** Android finds fonts by file name; iOS loads only those that Info.plist lists. */
export function checkFonts(): void {
  const infoPlist = readFileSync('ios/Rokad/Info.plist', 'utf8');
  const unlisted = readdirSync('assets/fonts').filter(
    name => name.endsWith('.ttf') && !infoPlist.includes(`>fonts/${name}<`),
  );
  assert.deepEqual(unlisted, [], `Missing from UIAppFonts: ${unlisted}`);
}
