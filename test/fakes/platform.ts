import {Platform as ReactNativePlatform} from 'react-native';

import type {Platform} from '../../src/platform';
import type {AppInfo} from '../../src/platform/appInfo';
import type {DownloadRequest} from '../../src/platform/files';
import type {LocalPhoto} from '../../src/platform/photos';
import type {
  AlertReference,
  DevicePlatform,
  PushGatewayOptions,
} from '../../src/platform/push';
import type {SharedFile} from '../../src/platform/sharing';
import {FakeApi} from './api';
import {FakeBilling} from './billing';
import {FakeChartSurface} from './FakeChartSurface';
import {createFakeFiles} from './files';
import {createFakeStorage} from './storage';
import {FakeWebSocket} from './webSocket';

export const SERVER_URL = 'https://rokad.example.com';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value: Value) {
      listeners.forEach(listener => listener(value));
    },
  };
}

function createFakeConnectivity(api: FakeApi) {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    /** Switches airplane mode, which also makes the fake API unreachable. */
    setConnected(value: boolean) {
      isConnected = value;
      api.isReachable = value;
      changes.emit(value);
    },
  };
}

function createFakePhotoPicker() {
  let photoCount = 0;
  function createPhoto(): LocalPhoto {
    photoCount += 1;
    return {uri: `file:///tmp/${photoCount}.jpg`, width: 3000, height: 4000};
  }
  return {
    takePhoto: jest.fn(async () => [createPhoto()]),
    pickFromGallery: jest.fn(async (_limit: number) => [createPhoto()]),
  };
}

/**
 * Returns in-memory device capabilities. Their methods are Jest mock functions,
 * so a test can read the calls or inject a failure with `mockRejectedValueOnce`.
 */
export function createFakePlatform() {
  const api = new FakeApi();
  const sockets: FakeWebSocket[] = [];
  const alertTaps = createEmitter<AlertReference>();
  const appInfo: AppInfo = {
    version: '1.0.0',
    devicePlatform: ReactNativePlatform.OS as DevicePlatform,
    defaultServerUrl: SERVER_URL,
    allowsHttp: false,
  };
  const pushGateway = {registerDevice: jest.fn(), send: jest.fn()};
  pushGateway.send.mockResolvedValue(undefined);

  const platform = {
    appInfo,
    billing: new FakeBilling(),
    charts: {loadSurface: jest.fn(async () => FakeChartSurface)},
    connectivity: createFakeConnectivity(api),
    crashReporter: {recordError: jest.fn()},
    createPushGateway(options: PushGatewayOptions) {
      pushGateway.registerDevice.mockImplementation(options.postDevice);
      return pushGateway;
    },
    files: createFakeFiles(),
    keyValueStorage: createFakeStorage(),
    network: {
      httpAdapter: api.adapter,
      createWebSocket(url: string) {
        const socket = new FakeWebSocket(url);
        sockets.push(socket);
        return socket as unknown as WebSocket;
      },
    },
    permissions: {
      requestCamera: jest.fn(async () => true),
      requestNotifications: jest.fn(async () => true),
      checkNotifications: jest.fn(async () => true),
      openSystemSettings: jest.fn(async () => {}),
    },
    photoLoader: {
      loadPhoto: jest.fn(
        async (request: DownloadRequest) => `file:///cache/${request.fileName}`,
      ),
      clearCache: jest.fn(async () => {}),
    },
    photoPicker: createFakePhotoPicker(),
    photoResizer: {
      resizePhoto: jest.fn(async (photo: LocalPhoto) => ({
        uri: photo.uri.replace(/\.\w+$/, '-resized.jpg'),
        width: 1200,
        height: 1600,
      })),
    },
    secureStorage: createFakeStorage(),
    sharing: {
      shareFile: jest.fn(async (_file: SharedFile) => {}),
      shareText: jest.fn(async (_text: string) => {}),
    },
    systemAlerts: {
      subscribeToTaps: alertTaps.subscribe,
      emitTap: alertTaps.emit,
      dismissAll: jest.fn(async () => {}),
    },
  };

  return {...(platform satisfies Platform), api, pushGateway, sockets};
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
