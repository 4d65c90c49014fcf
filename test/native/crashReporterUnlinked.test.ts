import {createCrashReporter} from '../../src/platform/native/crashReporter';
import {simulateReleaseBuild} from './mocks/buildMode';

simulateReleaseBuild();

// Firebase is not mocked here: without its native module, importing it throws.
test('a release build starts when Firebase is not linked', () => {
  expect(() =>
    createCrashReporter().recordError(new Error('Failure')),
  ).not.toThrow();
});
