export {
  createDeferredReply,
  createErrorReply,
  FakeApi,
  NETWORK_ERROR,
  TIMEOUT,
} from './api';

export {createFakePlatform, SERVER_URL, type FakePlatform} from './platform';
