import axios from 'axios';

import {applyFieldErrors, getErrorMessage} from '../../src/api';
import {createApiClient} from '../../src/api/client';
import {SERVER_URL} from '../fakes';
import {createErrorReply, FakeApi, NETWORK_ERROR, TIMEOUT} from '../fakes/api';

const DATE_ERROR = createErrorReply(422, 'validation_error', {
  field_errors: [{field: 'date', code: 'date_in_future', detail: ''}],
});

function createClient(httpAdapter: FakeApi['adapter']) {
  return createApiClient({
    httpAdapter,
    getConnection: () => ({
      serverUrl: SERVER_URL,
      token: null,
      organizationId: null,
    }),
    onError: () => {},
  });
}

function captureError(reply: object) {
  const client = createClient(new FakeApi().on('GET /me', reply).adapter);
  return client.request({url: '/me'}).catch(error => error);
}

describe('getErrorMessage', () => {
  test.each([
    ['no connection', NETWORK_ERROR, /Could not connect/],
    ['a timeout', TIMEOUT, /taking too long/],
    ['a known code', createErrorReply(409, 'last_admin'), /at least one admin/],
    [
      'an unknown code',
      createErrorReply(409, 'constructor'),
      /Something went wrong/,
    ],
    ['a field error', DATE_ERROR, /cannot be in the future/],
  ])('names the cause of %s', async (_name, reply, expected) => {
    expect(getErrorMessage(await captureError(reply))).toMatch(expected);
  });

  test('reads the code of a failed file request', () => {
    const data = Uint8Array.from(
      Buffer.from('{"code":"export_too_large"}'),
    ).buffer;
    const error = Object.assign(new axios.AxiosError(), {
      response: {status: 413, data},
    });

    expect(getErrorMessage(error)).toMatch(/30,000 expenses/);
  });

  test("treats a Wi-Fi portal's page as a failure", async () => {
    const client = createClient(async config => ({
      status: 200,
      statusText: 'OK',
      headers: {'content-type': 'text/html; charset=utf-8'},
      data: '<html></html>',
      config,
    }));

    const error = await client.request({url: '/me'}).catch(cause => cause);

    expect(getErrorMessage(error)).toMatch(/server did not answer/);
  });
});

describe('applyFieldErrors', () => {
  test.each([
    ['field error', DATE_ERROR, 'day', /future/],
    [
      'error code',
      createErrorReply(409, 'email_taken'),
      'email',
      /already uses/,
    ],
  ])(
    'puts a %s beside its form field',
    async (_name, reply, field, expected) => {
      const setError = jest.fn();

      applyFieldErrors(await captureError(reply), setError, {
        date: 'day',
        email_taken: 'email',
      });

      expect(setError.mock.calls).toEqual([
        [
          field,
          {message: expect.stringMatching(expected)},
          {shouldFocus: true},
        ],
      ]);
    },
  );

  test('returns false when the form has no field for the error', async () => {
    const error = await captureError(DATE_ERROR);

    expect(applyFieldErrors(error, jest.fn(), {amount: 'amount'})).toBe(false);
  });
});
