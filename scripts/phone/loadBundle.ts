import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {relative} from 'node:path';
import {createContext, runInContext} from 'node:vm';

export interface LoadedBundle {
  /** Maps each module's path, relative to the project, to the paths that it imports. */
  imports: Map<string, string[]>;
  evaluatedPaths: Set<string>;
  requireModule<Exports>(path: string): Exports;
}

type ModuleFactory = (...args: unknown[]) => void;

/** These libraries call native code on import, so they get exports that accept any use. */
const NATIVE_LIBRARY_PATTERN = /^node_modules\/react-native[^/]*\//;
const inertExports: object = new Proxy(() => inertExports, {
  get: () => inertExports,
});

/** Metro calls a factory with (global, require, importDefault, importAll, module, ...). */
const MODULE_ARGUMENT_INDEX = 4;

/** Defines a Metro bundle's modules in a Node.js context, without starting the app. */
export function loadBundle(bundlePath: string): LoadedBundle {
  const code = readFileSync(bundlePath, 'utf8').replace(/^__r\(\d+\);$/gm, '');
  const definitionsOffset = code.search(/^__d\(/m);
  const context = createContext({
    navigator: {product: 'ReactNative'},
    setTimeout,
    clearTimeout,
  });
  runInContext('var self = this, window = this;', context);
  runInContext(code.slice(0, definitionsOffset), context);

  const defineModule = context.__d;
  const dependencyIds = new Map<number, number[]>();
  const paths = new Map<number, string>();
  const evaluatedPaths = new Set<string>();
  const getPath = (id: number): string => paths.get(id) ?? '';
  context.__d = (
    factory: ModuleFactory,
    id: number,
    dependencies: object = [],
  ) => {
    dependencyIds.set(id, Object.values(dependencies));
    const recordEvaluation: ModuleFactory = (...args) => {
      evaluatedPaths.add(getPath(id));
      if (NATIVE_LIBRARY_PATTERN.test(getPath(id))) {
        Object.assign(args[MODULE_ARGUMENT_INDEX] as object, {
          exports: inertExports,
        });
      } else {
        factory(...args);
      }
    };
    defineModule(recordEvaluation, id, dependencies);
  };
  runInContext(code.slice(definitionsOffset), context);

  // The source map lists the polyfills, then the modules in the order of their definitions.
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const ids = [...dependencyIds.keys()];
  const modulePaths = sources
    .slice(-ids.length)
    .map(path => relative('.', path));
  assert.equal(
    modulePaths[0],
    'index.js',
    'The source map does not match the bundle',
  );
  ids.forEach((id, index) => paths.set(id, modulePaths[index]));

  return {
    imports: new Map(
      [...dependencyIds].map(([id, dependencies]) => [
        getPath(id),
        dependencies.map(getPath),
      ]),
    ),
    evaluatedPaths,
    requireModule: path => context.__r(ids[modulePaths.indexOf(path)]),
  };
}
