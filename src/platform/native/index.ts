import type {Platform} from '..';
import {getAppInfo} from './appInfo';
import {unavailableBilling} from './billing';
import {charts} from './charts';
import {createCrashReporter} from './crashReporter';
import {files} from './files';
import {createConnectivity, createNetwork} from './network';
import {permissions} from './permissions';
import {createPhotoLoader} from './photoLoader';
import {photoPicker, photoResizer} from './photos';
import {createPushGateway} from './pushGateway';
import {sharing} from './sharing';
import {createKeyValueStorage, createSecureStorage} from './storage';
import {createSystemAlerts} from './systemAlerts';

/**
 * Call once, while index.js is evaluated. It installs process-wide handlers,
 * and after start-up Metro treats a failed require() of Firebase as fatal.
 */
export function createNativePlatform(): Platform {
  return {
    crashReporter: createCrashReporter(),
    appInfo: getAppInfo(),
    billing: unavailableBilling,
    charts,
    connectivity: createConnectivity(),
    createPushGateway,
    files,
    keyValueStorage: createKeyValueStorage(),
    network: createNetwork(),
    permissions,
    photoLoader: createPhotoLoader(),
    photoPicker,
    photoResizer,
    secureStorage: createSecureStorage(),
    sharing,
    systemAlerts: createSystemAlerts(),
  };
}
