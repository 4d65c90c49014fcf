import {Platform} from 'react-native';

import {serverUrl} from '../../../app.json';
import {version} from '../../../package.json';
import type {AppInfo} from '../appInfo';

/** The iOS simulator shares the computer's loopback; Android reaches it through `adb reverse`. */
const DEBUG_SERVER_URL = 'http://localhost:8000';

export function getAppInfo(): AppInfo {
  return {
    version,
    devicePlatform: Platform.OS === 'ios' ? 'ios' : 'android',
    defaultServerUrl: __DEV__ ? DEBUG_SERVER_URL : serverUrl,
    allowsHttp: __DEV__,
  };
}
