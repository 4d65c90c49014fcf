import {saveDraft} from '../../src/store/draftThunks';
import {signOut} from '../../src/store/sessionThunks';
import {buildAccount, buildEmployeeMembership, createId} from '../factories';
import {createErrorReply} from '../fakes';
import {
  buildDraftInput,
  getDrafts,
  launchAsEmployee,
  saveDraftsOffline,
  signInAndLoadHome,
} from './support/launchStore';

beforeEach(() => jest.useFakeTimers());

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

  test('a photo is sent from the documents directory, not from its temporary file', async () => {
    const {platform, reconnect, relaunch} =
      await saveDraftsOffline(buildDraftInput());

    await relaunch();
    await reconnect();

    expect(platform.files.createUploadPart.mock.calls).toEqual([
      [expect.stringContaining('file:///documents/')],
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
