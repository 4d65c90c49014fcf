import {Platform} from 'react-native';

import {serverUrl} from '../../app.json';
import {version} from '../../package.json';
import {getAppInfo} from '../../src/platform/native/appInfo';
import {simulateReleaseBuild} from './mocks/buildMode';

test('a debug build uses the local server over http', () => {
  expect(getAppInfo()).toEqual({
    version,
    devicePlatform: Platform.OS,
    defaultServerUrl: 'http://localhost:8000',
    allowsHttp: true,
  });
});

describe('release build', () => {
  simulateReleaseBuild();

  test("uses app.json's server and refuses http", () => {
    expect(getAppInfo()).toMatchObject({
      defaultServerUrl: serverUrl,
      allowsHttp: false,
    });
  });
});
