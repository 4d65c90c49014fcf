export {
  createDeferredReply,
  createErrorReply,
  FakeApi,
  NETWORK_ERROR,
  TIMEOUT,
} from './api';
export {PRODUCTS} from './billing';
export {createFakePlatform, SERVER_URL, type FakePlatform} from './platform';
