import {AxiosError, type AxiosAdapter} from 'axios';
import fc from 'fast-check';

import {api} from '../../src/api';
import type {Platform} from '../../src/platform';
import type {AppStore} from '../../src/store';
import {
  selectBalanceAfterSync,
  selectUnlistedDrafts,
} from '../../src/store/draftSelectors';
import {saveDraft} from '../../src/store/draftThunks';
import {refreshServerData} from '../../src/store/queryThunks';
import {formatApiAmount} from '../../src/utils';
import {EMPLOYEE_ID} from '../factories';
import {createFakePlatform, type FakePlatform} from '../fakes';
import {createExpenseServer, OPENING_BALANCE} from './support/expenseServer';
import {
  buildDraftInput,
  launchStore,
  runPendingWork,
  signInAndLoadHome,
} from './support/launchStore';

const FAULTS = [
  'failBefore',
  'failAfter',
  'killBefore',
  'killAfter',
  'serverCleanUp',
  'concurrentRefresh',
] as const;
type Fault = (typeof FAULTS)[number] | 'none';

interface DraftShape {
  amountPaise: number;
  photoCount: number;
}

/** Routes each write, file read and request of one app process through `runStep`. */
function interceptSteps(
  platform: FakePlatform,
  runStep: <Result>(step: () => Promise<Result>) => Promise<Result>,
): Platform {
  const {keyValueStorage, files, network} = platform;
  const httpAdapter: AxiosAdapter = config =>
    runStep(() => network.httpAdapter(config));
  return {
    ...platform,
    network: {...network, httpAdapter},
    keyValueStorage: {
      ...keyValueStorage,
      setItem: (key, value) =>
        runStep(() => keyValueStorage.setItem(key, value)),
      removeItem: key => runStep(() => keyValueStorage.removeItem(key)),
    },
    files: {
      ...files,
      getDocumentUri: name => runStep(() => files.getDocumentUri(name)),
      deleteDocument: name => runStep(() => files.deleteDocument(name)),
    },
  };
}

function getListedIds(store: AppStore) {
  const state = store.getState();
  const timeline = api.endpoints.memberTimeline.select({memberId: EMPLOYEE_ID})(
    state,
  );
  const entries = timeline.data?.pages[0].items ?? [];
  return [...selectUnlistedDrafts(state), ...entries].map(({id}) => id).sort();
}

/** Saves the drafts offline, then syncs them under `faults`, one fault per step. */
async function runScenario(shapes: DraftShape[], faults: Fault[]) {
  const platform = createFakePlatform();
  const server = createExpenseServer(platform.api);
  const inputs = shapes.map(({amountPaise, photoCount}) =>
    buildDraftInput({amount: formatApiAmount(amountPaise), photoCount}),
  );
  const observations = new Set<string>();
  let remainingFaults: Fault[] = [];
  let stepCount = 0;
  let killProcess = () => {};

  async function launchProcess() {
    killProcess();
    let isKilled = false;
    let store: AppStore | undefined;
    killProcess = () => {
      isKilled = true;
    };
    async function injectFault(isFailure: boolean, isKill: boolean) {
      isKilled ||= isKill;
      if (isKilled) {
        await new Promise(() => {});
      }
      if (isFailure) {
        throw new AxiosError('Injected fault', AxiosError.ERR_NETWORK);
      }
    }
    async function runStep<Result>(step: () => Promise<Result>) {
      await injectFault(false, false);
      const fault = remainingFaults.shift();
      stepCount += 1;
      await injectFault(fault === 'failBefore', fault === 'killBefore');
      const result = await step();
      if (fault === 'serverCleanUp') {
        server.deleteDrafts();
      } else if (fault === 'concurrentRefresh') {
        store?.dispatch(refreshServerData());
        await new Promise(resolve => setTimeout(resolve, 10));
      }
      await injectFault(fault === 'failAfter', fault === 'killAfter');
      return result;
    }
    store = await launchStore(interceptSteps(platform, runStep));
    return store;
  }

  function observeHome(store: AppStore) {
    const recordState = () =>
      observations.add(
        JSON.stringify([
          selectBalanceAfterSync(store.getState()),
          getListedIds(store),
        ]),
      );
    recordState();
    store.subscribe(recordState);
  }

  const firstStore = await launchProcess();
  await signInAndLoadHome(firstStore, 'token');
  platform.connectivity.setConnected(false);
  await Promise.all(inputs.map(input => firstStore.dispatch(saveDraft(input))));

  remainingFaults = [...faults];
  stepCount = 0;
  let hasFaults;
  do {
    hasFaults = remainingFaults.some(fault => fault !== 'none');
    // Each process launches offline, so the stored home screen is observed too.
    const pendingFaults = remainingFaults;
    remainingFaults = [];
    platform.connectivity.setConnected(false);
    observeHome(await launchProcess());
    remainingFaults = pendingFaults;
    platform.connectivity.setConnected(true);
    await runPendingWork();
  } while (hasFaults);
  jest.clearAllTimers();

  return {platform, server, inputs, observations, stepCount};
}

async function expectExactlyOnce(shapes: DraftShape[], faults: Fault[]) {
  const {platform, server, inputs, observations} = await runScenario(
    shapes,
    faults,
  );

  const submitted = server.getSubmitted();
  expect(submitted).toHaveLength(inputs.length);
  for (const {id, amount, photos} of inputs) {
    const attachedPhotoIds = photos.map(photo => photo.id);
    expect(submitted).toContainEqual(
      expect.objectContaining({id, amount, attachedPhotoIds}),
    );
  }
  const expectedBalance = shapes.reduce(
    (balance, {amountPaise}) => balance - amountPaise,
    OPENING_BALANCE,
  );
  const expectedIds = inputs.map(({id}) => id).sort();
  expect([...observations]).toEqual([
    JSON.stringify([expectedBalance, expectedIds]),
  ]);
  expect([...platform.keyValueStorage.items.keys()].join()).not.toContain(
    'draft/',
  );
}

beforeEach(() => jest.useFakeTimers());

describe('each expense arrives once with all its photos, and the home screen counts it once throughout', () => {
  test.each(FAULTS)('with the fault %s at each single step', async fault => {
    const shapes = [
      {amountPaise: 120_050, photoCount: 2},
      {amountPaise: 8000, photoCount: 1},
    ];
    const {stepCount} = await runScenario(shapes, []);

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await expectExactlyOnce(shapes, [
        ...Array(stepIndex).fill('none'),
        fault,
      ]);
    }
  });

  test('with random sequences of faults', async () => {
    const shape = fc.record({
      amountPaise: fc.integer({min: 1, max: 100_000_000}),
      photoCount: fc.integer({min: 1, max: 3}),
    });
    const fault = fc.oneof(
      fc.constant<Fault>('none'),
      fc.constant<Fault>('none'),
      fc.constantFrom<Fault>(...FAULTS),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(shape, {minLength: 1, maxLength: 3}),
        fc.array(fault, {maxLength: 50, size: 'max'}),
        expectExactlyOnce,
      ),
      {seed: 20_260_601, numRuns: 60},
    );
  });
});
