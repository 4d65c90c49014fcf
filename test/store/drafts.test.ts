import {getErrorMessage} from '../../src/api';
import {selectBalanceAfterSync} from '../../src/store/draftSelectors';
import {draftLocked, draftUnlocked} from '../../src/store/draftsSlice';
import {discardDraft, retryDraft, saveDraft} from '../../src/store/draftThunks';
import {signOut} from '../../src/store/sessionThunks';
import {buildAccount, buildEmployeeMembership, createId} from '../factories';
import {createErrorReply, NETWORK_ERROR, TIMEOUT} from '../fakes';
import {OPENING_BALANCE} from './support/expenseServer';
import {
  buildDraftInput,
  getDrafts,
  launchAsEmployee,
  launchStore,
  runPendingWork,
  signInAndLoadHome,
} from './support/launchStore';

const PHOTO_ROUTE = 'POST /expenses/{id}/photos';
const SUBMIT_ROUTE = 'POST /expenses/{id}/submit';

async function saveDraftsOffline(
  ...inputs: ReturnType<typeof buildDraftInput>[]
) {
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

beforeEach(() => jest.useFakeTimers());

describe('sync', () => {
  test('a draft saved online is submitted, then removed with its photo files', async () => {
    const {platform, server, store} = await launchAsEmployee();

    await store.dispatch(saveDraft(buildDraftInput()));
    await runPendingWork();

    expect(server.getSubmitted()).toHaveLength(1);
    expect(getDrafts(store)).toEqual([]);
    expect(platform.files.documents.size).toBe(0);
  });

  test('a draft saved offline waits, and lowers the balance after sync', async () => {
    const {store} = await saveDraftsOffline(buildDraftInput({amount: '60.00'}));

    await runPendingWork();

    expect(getDrafts(store)).toMatchObject([{status: 'waiting'}]);
    expect(selectBalanceAfterSync(store.getState())).toBe(
      OPENING_BALANCE - 6000,
    );
  });

  test.each([
    ['no response', NETWORK_ERROR],
    ['a 429', createErrorReply(429, 'rate_limited')],
    ['a 503', createErrorReply(503, 'service_unavailable')],
  ])(
    'after %s, a draft is retried three times and then fails',
    async (_name, reply) => {
      const {platform, store, reconnect} =
        await saveDraftsOffline(buildDraftInput());
      platform.api.on('POST /expenses', reply);

      await reconnect();

      expect(platform.api.getRequests('POST /expenses')).toHaveLength(4);
      expect(getDrafts(store)).toMatchObject([{status: 'failed'}]);
    },
  );

  test('a manual retry uploads only the missing photos', async () => {
    const input = buildDraftInput({photoCount: 3});
    const photoIds = input.photos.map(({id}) => id);
    const {platform, server, store, reconnect} = await saveDraftsOffline(input);
    let failingPhotoId: string | null = photoIds[1];
    platform.api.on(PHOTO_ROUTE, ({body}) =>
      body.get('id') === failingPhotoId
        ? TIMEOUT
        : server.storePhoto(input.id, body.get('id')),
    );
    await reconnect();
    failingPhotoId = null;
    platform.api.requests.length = 0;

    store.dispatch(retryDraft(input.id));
    await runPendingWork();

    expect(platform.api.getRequests(PHOTO_ROUTE)).toHaveLength(2);
    expect(server.getSubmitted()).toMatchObject([{attachedPhotoIds: photoIds}]);
  });

  test('a lost submit response causes no second submit, and the next draft follows', async () => {
    const {platform, server, reconnect} = await saveDraftsOffline(
      buildDraftInput(),
      buildDraftInput(),
    );
    platform.api.once(SUBMIT_ROUTE, ({params, body}) => {
      server.submitExpense(params.id, body.photo_ids);
      return TIMEOUT;
    });

    await reconnect();

    expect(platform.api.getRequests(SUBMIT_ROUTE)).toHaveLength(2);
    expect(server.getSubmitted()).toHaveLength(2);
  });

  test('a draft with an unanswered submit cannot be discarded, also after a restart', async () => {
    const input = buildDraftInput();
    const {platform, reconnect, relaunch} = await saveDraftsOffline(input);
    platform.api.on(SUBMIT_ROUTE, TIMEOUT);
    await reconnect();
    platform.connectivity.setConnected(false);

    const store = await relaunch();

    await expect(store.dispatch(discardDraft(input.id))).rejects.toMatchObject({
      code: 'draft_read_only',
    });
  });

  test('a 403 leaves the draft queued with its error', async () => {
    const {platform, store, reconnect} =
      await saveDraftsOffline(buildDraftInput());
    platform.api.on('POST /expenses', createErrorReply(403, 'member_inactive'));

    await reconnect();

    expect(getDrafts(store)).toMatchObject([
      {status: 'failed', error: {code: 'member_inactive'}},
    ]);
  });

  test('a draft that is open for editing is sent only after the form closes', async () => {
    const input = buildDraftInput();
    const {server, store, reconnect} = await saveDraftsOffline(input);
    store.dispatch(draftLocked(input.id));
    await reconnect();
    await store.dispatch(saveDraft({...input, amount: '250.00'}));
    await runPendingWork();
    expect(server.getSubmitted()).toEqual([]);

    store.dispatch(draftUnlocked(input.id));
    await runPendingWork();

    expect(server.getSubmitted()).toMatchObject([{amount: '250.00'}]);
  });
});

describe('a refused draft', () => {
  async function refuseFirstDraft() {
    const [refused, next] = [buildDraftInput(), buildDraftInput()];
    const app = await saveDraftsOffline(refused, next);
    app.platform.api.once(
      PHOTO_ROUTE,
      createErrorReply(415, 'unsupported_photo'),
    );
    await app.reconnect();
    return {...app, refused, next};
  }

  test('does not block the draft behind it', async () => {
    const {server, next} = await refuseFirstDraft();

    expect(server.getSubmitted()).toMatchObject([{id: next.id}]);
  });

  test('keeps its reason after a restart', async () => {
    const {relaunch} = await refuseFirstDraft();

    const [draft] = getDrafts(await relaunch());

    expect(getErrorMessage(draft.error)).toBe(
      'This photo could not be read. Add another photo.',
    );
  });

  test('is sent again after an edit', async () => {
    const {server, store, refused} = await refuseFirstDraft();
    const photo = {id: createId(), uri: 'file:///tmp/new.jpg'};

    await store.dispatch(saveDraft({...refused, photos: [photo]}));
    await runPendingWork();

    expect(server.getSubmitted()).toContainEqual(
      expect.objectContaining({id: refused.id, attachedPhotoIds: [photo.id]}),
    );
  });

  test('can be discarded with its photo files', async () => {
    const {platform, store, refused} = await refuseFirstDraft();

    await store.dispatch(discardDraft(refused.id));

    expect(getDrafts(store)).toEqual([]);
    expect(platform.files.documents.size).toBe(0);
  });
});

describe('storage', () => {
  test('a draft survives the app being killed', async () => {
    const input = buildDraftInput();
    const {server, reconnect, relaunch} = await saveDraftsOffline(input);

    await relaunch();
    await reconnect();

    expect(server.getSubmitted()).toMatchObject([
      {attachedPhotoIds: [input.photos[0].id]},
    ]);
  });

  test('a photo is found after an update moves the documents directory', async () => {
    const {platform, reconnect, relaunch} =
      await saveDraftsOffline(buildDraftInput());
    platform.files.getDocumentUri.mockImplementation(
      async name => `file:///moved/${name}`,
    );

    await relaunch();
    await reconnect();

    expect(platform.files.createUploadPart.mock.calls).toEqual([
      [expect.stringContaining('/moved/')],
    ]);
  });

  test('a missing photo file refuses the draft instead of submitting it without the bill', async () => {
    const {platform, store, reconnect} = await saveDraftsOffline(
      buildDraftInput({photoCount: 2}),
    );
    platform.files.documents.clear();

    await reconnect();

    expect(getDrafts(store)).toMatchObject([
      {status: 'refused', error: {code: 'photo_file_missing'}},
    ]);
  });

  test('two drafts saved at once are both stored', async () => {
    const {relaunch} = await saveDraftsOffline(
      buildDraftInput(),
      buildDraftInput(),
    );

    expect(getDrafts(await relaunch())).toHaveLength(2);
  });

  test('an unreadable draft is kept and harms no other', async () => {
    const [corrupted, intact] = [buildDraftInput(), buildDraftInput()];
    const {platform, server, reconnect, relaunch} = await saveDraftsOffline(
      corrupted,
      intact,
    );
    const {items} = platform.keyValueStorage;
    const key = [...items.keys()].find(name => name.endsWith(corrupted.id))!;
    items.set(key, '{"version":1,"dra');

    const store = await relaunch();
    await reconnect();

    expect(server.getSubmitted()).toMatchObject([{id: intact.id}]);
    expect(items.get(key)).toBe('{"version":1,"dra');
    expect(store.getState().drafts.unreadableCount).toBe(1);
  });

  test('a failed write rejects and leaves nothing behind', async () => {
    const {platform, store} = await launchAsEmployee();
    platform.keyValueStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));

    const saving = store.dispatch(saveDraft(buildDraftInput()));

    await expect(saving).rejects.toMatchObject({code: 'storage_failed'});
    expect(getDrafts(store)).toEqual([]);
    expect(platform.files.documents.size).toBe(0);
  });
});

describe('on a shared phone', () => {
  async function signInAsSecondUser() {
    const app = await saveDraftsOffline(buildDraftInput());
    const memberships = [buildEmployeeMembership()];
    app.platform.api.once(
      'POST /expenses',
      createErrorReply(401, 'invalid_session'),
    );
    await app.reconnect();
    app.platform.api.once(
      'GET /me',
      buildAccount({id: createId(), memberships}),
    );
    await signInAndLoadHome(app.store, 'token-b');
    return app;
  }

  test("another user neither sees nor sends the first user's draft", async () => {
    const {server, store} = await signInAsSecondUser();

    expect(getDrafts(store)).toEqual([]);
    expect(server.getSubmitted()).toEqual([]);
  });

  test('the draft syncs when its owner signs in again', async () => {
    const {server, store} = await signInAsSecondUser();
    await store.dispatch(signOut());

    await signInAndLoadHome(store, 'token-a2');

    expect(server.getSubmitted()).toHaveLength(1);
  });
});
