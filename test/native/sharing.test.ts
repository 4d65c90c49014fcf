import {Platform} from 'react-native';

import {sharing} from '../../src/platform/native/sharing';

const mockOpenSheet = jest.fn();

// Only the native half is replaced, so that the library's own handling of a dismissal runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const shareModule = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: options => mockOpenSheet(options),
  };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'RNShare' ? shareModule : registry.getEnforcing(name),
  };
});

const file = {
  uri: 'file:///app/caches/exports/bills.zip',
  fileName: 'bills.zip',
  mimeType: 'application/zip',
};

describe.each([
  [
    'file',
    () => sharing.shareFile(file),
    Platform.OS === 'ios' ? {urls: [file.uri]} : {url: file.uri},
  ],
  ['text', () => sharing.shareText('Join Rokad'), {message: 'Join Rokad'}],
])('sharing a %s', (_kind, share, expectedOptions) => {
  test('opens the sheet with its content', async () => {
    mockOpenSheet.mockResolvedValue({success: true});

    await share();

    expect(mockOpenSheet.mock.lastCall[0]).toMatchObject(expectedOptions);
  });

  test('succeeds when the user dismisses the sheet', async () => {
    mockOpenSheet.mockResolvedValue({success: false, message: 'CANCELED'});

    await expect(share()).resolves.toBeUndefined();
  });

  test('rejects when the sheet cannot open', async () => {
    mockOpenSheet.mockRejectedValue(new Error('not_available'));

    await expect(share()).rejects.toThrow('not_available');
  });
});
