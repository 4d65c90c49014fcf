import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';

import type {Charts} from '../../src/platform/charts';
import {loadBundle, type LoadedBundle} from './loadBundle';
import {
  OUTPUT_DIRECTORY,
  runReactNative,
  type PhonePlatform,
} from './reactNativeCli';

const MAX_BYTECODE_BYTES = 8_000_000;
const CHART_LOADER_PATH = 'src/platform/native/charts.ts';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function isEChartsModule(path: string): boolean {
  return /^node_modules\/(echarts|zrender)\//.test(path);
}

/** Builds as Gradle and Xcode do: unminified, because hermesc optimizes. */
function buildBundle(platform: PhonePlatform): string {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${directory}/index.bundle`;
  mkdirSync(directory, {recursive: true});
  runReactNative(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--assets-dest=${directory}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function checkNoDevelopmentCode({imports}: LoadedBundle): void {
  const paths = [...imports.keys()].filter(path =>
    /^(dev|test|scripts)\/|^src\/.*\.test\./.test(path),
  );
  assert.deepEqual(paths, [], `The release bundle contains ${paths}`);
}

function checkEChartsIsLazy(bundle: LoadedBundle): void {
  const reachablePaths = new Set(['index.js']);
  for (const path of reachablePaths) {
    const importedPaths =
      path === CHART_LOADER_PATH ? [] : (bundle.imports.get(path) ?? []);
    assert.ok(
      !importedPaths.some(isEChartsModule),
      `${path} imports ECharts without ${CHART_LOADER_PATH}`,
    );
    importedPaths.forEach(importedPath => reachablePaths.add(importedPath));
  }
  bundle.requireModule(CHART_LOADER_PATH);
  assert.ok(
    ![...bundle.evaluatedPaths].some(isEChartsModule),
    `${CHART_LOADER_PATH} evaluates ECharts on import`,
  );
}

/** A mismatched tslib passes the build and then throws here. */
async function checkEChartsEvaluates(bundle: LoadedBundle): Promise<void> {
  const {charts} = bundle.requireModule<{charts: Charts}>(CHART_LOADER_PATH);
  assert.equal(typeof (await charts.loadSurface()), 'function');
  assert.ok(
    [...bundle.evaluatedPaths].some(isEChartsModule),
    'loadSurface() did not evaluate ECharts',
  );
}

/** Returns the size of the bytecode in bytes. */
export async function checkBundle(platform: PhonePlatform): Promise<number> {
  const bundlePath = buildBundle(platform);
  const bundle = loadBundle(bundlePath);
  checkNoDevelopmentCode(bundle);
  checkEChartsIsLazy(bundle);
  await checkEChartsEvaluates(bundle);
  const {size} = statSync(compileBytecode(bundlePath));
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  return size;
}
