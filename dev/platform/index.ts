import axios from 'axios';

import {version} from '../../package.json';
import type {Platform} from '../../src/platform';
import {SERVER_URL} from '../serverUrl';
import {createBilling} from './billing';
import {connectivity} from './connectivity';
import {NO_DEFAULT_SERVER_STORAGE_KEY} from './defaultServer';
import {files, sharing} from './files';
import {permissions} from './permissions';
import {photoLoader, photoPicker, photoResizer} from './photos';
import {createPushGateway, systemAlerts} from './push';
import {
  createBrowserStorage,
  KEY_VALUE_STORAGE_PREFIX,
  SECURE_STORAGE_PREFIX,
} from './storage';

export const browserPlatform: Platform = {
  appInfo: {
    version,
    devicePlatform: 'android',
    defaultServerUrl: localStorage.getItem(NO_DEFAULT_SERVER_STORAGE_KEY)
      ? ''
      : SERVER_URL,
    allowsHttp: true,
  },
  billing: createBilling(),
  charts: {
    loadSurface: async () => (await import('./ChartSurface')).ChartSurface,
  },
  connectivity,
  crashReporter: {recordError: error => window.reportError(error)},
  createPushGateway,
  files,
  keyValueStorage: createBrowserStorage(KEY_VALUE_STORAGE_PREFIX),
  network: {
    httpAdapter: axios.getAdapter('xhr'),
    createWebSocket: url => new WebSocket(url),
  },
  permissions,
  photoLoader,
  photoPicker,
  photoResizer,
  secureStorage: createBrowserStorage(SECURE_STORAGE_PREFIX),
  sharing,
  systemAlerts,
};
