import {getErrorMessage} from '../../src/api';
import {selectBalanceAfterSync} from '../../src/store/draftSelectors';
import {draftLocked, draftUnlocked} from '../../src/store/draftsSlice';
import {discardDraft, retryDraft, saveDraft} from '../../src/store/draftThunks';
import {createId} from '../factories';
import {createErrorReply, NETWORK_ERROR, TIMEOUT} from '../fakes';
import {OPENING_BALANCE} from './support/expenseServer';
import {
  buildDraftInput,
  getDrafts,
  launchAsEmployee,
  saveDraftsOffline,
  runPendingWork,
} from './support/launchStore';

const PHOTO_ROUTE = 'POST /expenses/{id}/photos';
const SUBMIT_ROUTE = 'POST /expenses/{id}/submit';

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
