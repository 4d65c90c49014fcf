/** Runs the tests of the enclosing block as a release build. */
export function simulateReleaseBuild() {
  beforeEach(() => {
    Object.assign(globalThis, {__DEV__: false});
  });
  afterEach(() => {
    Object.assign(globalThis, {__DEV__: true});
  });
}
