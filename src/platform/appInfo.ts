import type {DevicePlatform} from './push';

export interface AppInfo {
  version: string;
  devicePlatform: DevicePlatform;
  /** Empty when the build names no server; Sign-in then asks for the address. */
  defaultServerUrl: string;
  /** False in a release build, which accepts only https addresses. */
  allowsHttp: boolean;
}
