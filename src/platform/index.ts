import type {AppInfo} from './appInfo';
import type {Billing} from './billing';
import type {Charts} from './charts';
import type {CrashReporter} from './crashReporter';
import type {Files} from './files';
import type {Connectivity, Network} from './network';
import type {Permissions} from './permissions';
import type {PhotoLoader, PhotoPicker, PhotoResizer} from './photos';
import type {PushGateway, PushGatewayOptions, SystemAlerts} from './push';
import type {Sharing} from './sharing';
import type {KeyValueStorage, SecureStorage} from './storage';

/** The device capabilities that an entry point hands to `<App>`. */
export interface Platform {
  appInfo: AppInfo;
  billing: Billing;
  charts: Charts;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  createPushGateway(options: PushGatewayOptions): PushGateway;
  files: Files;
  keyValueStorage: KeyValueStorage;
  network: Network;
  permissions: Permissions;
  photoLoader: PhotoLoader;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  systemAlerts: SystemAlerts;
}
