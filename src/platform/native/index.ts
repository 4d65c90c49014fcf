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

/** Installs process-wide handlers, so call it once. */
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
