import {api} from '../../../src/api';
import type {Platform} from '../../../src/platform';
import {createStore, type AppStore} from '../../../src/store';
import {connectivityChanged} from '../../../src/store/connectivitySlice';
import {saveDraft, type DraftInput} from '../../../src/store/draftThunks';
import {restoreStoredState, signIn} from '../../../src/store/sessionThunks';
import {createId, EMPLOYEE_ID} from '../../factories';
import {createFakePlatform} from '../../fakes';
import {createExpenseServer} from './expenseServer';

/** Longer than all retries of a sync. Requires Jest's fake timers. */
export function runPendingWork() {
  return jest.advanceTimersByTimeAsync(20_000);
}

/** Subscribes to what the navigator and Employee Home subscribe to. */
function subscribeToHome(store: AppStore) {
  const {getAccount, getEmployeeDashboard, memberTimeline} = api.endpoints;
  store.dispatch(getAccount.initiate());
  store.dispatch(getEmployeeDashboard.initiate());
  store.dispatch(memberTimeline.initiate({memberId: EMPLOYEE_ID}));
}

/** Starts the app's state as a launch does, without rendering. */
export async function launchStore(platform: Platform) {
  const store = createStore(platform);
  platform.connectivity.subscribe(isOnline =>
    store.dispatch(connectivityChanged(isOnline)),
  );
  store.dispatch(restoreStoredState()).then(() => {
    if (store.getState().session.token !== null) {
      subscribeToHome(store);
    }
  });
  await runPendingWork();
  return store;
}

export async function signInAndLoadHome(store: AppStore, token: string) {
  await store.dispatch(signIn(token));
  subscribeToHome(store);
  await runPendingWork();
}

export async function launchAsEmployee() {
  const platform = createFakePlatform();
  const server = createExpenseServer(platform.api);
  const store = await launchStore(platform);
  await signInAndLoadHome(store, 'token-a');
  return {platform, server, store};
}

export function buildDraftInput({
  amount = '100.00',
  photoCount = 1,
} = {}): DraftInput {
  return {
    id: createId(),
    amount,
    category: 'food',
    date: '2026-06-01',
    note: '',
    siteId: null,
    photos: Array.from({length: photoCount}, (_item, index) => ({
      id: createId(),
      uri: `file:///tmp/${index}.jpg`,
    })),
  };
}

export function getDrafts(store: AppStore) {
  return store.getState().drafts.items;
}

export async function saveDraftsOffline(...inputs: DraftInput[]) {
  const app = await launchAsEmployee();
  app.platform.connectivity.setConnected(false);
  await Promise.all(inputs.map(input => app.store.dispatch(saveDraft(input))));
  async function reconnect() {
    app.platform.connectivity.setConnected(true);
    await runPendingWork();
  }
  /** Freezes the running store and starts another on the same storage. */
  async function relaunch() {
    app.store.replaceReducer(state => state!);
    return launchStore(app.platform);
  }
  return {...app, reconnect, relaunch};
}
